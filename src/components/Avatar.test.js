import { render, screen } from '@testing-library/react-native';

import { Avatar } from './Avatar';

test.each([
  ['maya de la chen', 'MC'],
  ['Maya', 'M'],
  ['王芳', '王'],
  ['👩🏽‍🦱 Zoë 🇧🇷', 'Z'],
  ['Ben (coach)', 'BC'],
])('shows the name %s as %s', (name, expectedInitials) => {
  render(<Avatar userId="user1" name={name} />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
