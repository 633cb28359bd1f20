import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SectionList } from './SectionList';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 40 } } };

function NameList({ names }) {
  const items = names.map(id => ({ id }));
  const renderItem = ({ id }) => <Text>{id}</Text>;
  return <SectionList sections={[{ key: 'names', items, renderItem, hasSeparateCards: true }]} />;
}

function findLayoutHandler(element) {
  return (typeof element.type === 'string' && element.props.onLayout) || findLayoutHandler(element.parent);
}

test.each([
  ['moved up', ['Ben']],
  ['been removed', ['Maya']],
])('accepts a late layout event of a last row that has %s', async (description, remainingNames) => {
  jest.useFakeTimers();
  render(<NameList names={['Maya', 'Ben']} />);
  await act(async () => jest.runOnlyPendingTimers());
  const handleLayout = findLayoutHandler(screen.getByText('Ben'));
  screen.rerender(<NameList names={remainingNames} />);

  expect(() => act(() => handleLayout(LAYOUT_EVENT))).not.toThrow();
});
