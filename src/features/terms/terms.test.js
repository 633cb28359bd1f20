import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildTerms, launchApp, pressButton, pressControl } from '../../../test/support/app';

/** Returns the value of `styleName` on `element` or on its nearest ancestor that sets it. */
function findStyleValue(element, styleName) {
  return StyleSheet.flatten(element.props.style)?.[styleName] ?? findStyleValue(element.parent, styleName);
}

test.each([
  ['a quote', '> Sample', 'backgroundColor', '#23261F'],
  ['inline code', 'Use `Sample` here', 'backgroundColor', '#23261F'],
  ['a fenced block', '```\nSample\n```', 'backgroundColor', '#23261F'],
  ['an indented block', 'Text\n\n    Sample\n', 'backgroundColor', '#23261F'],
  ['a table', '| Name |\n| - |\n| Sample |', 'borderColor', '#666D5E'],
  ['a minor heading', '###### Sample', 'color', '#F6F7F3'],
])('%s uses the dark theme', async (description, text, styleName, expectedColor) => {
  await launchApp({ documents: { terms: [buildTerms({ text })], sessions: [] } });
  await pressButton('Settings');
  await pressControl('radio', 'Dark');

  await pressButton('View terms');

  expect(findStyleValue(screen.getByText('Sample'), styleName)).toBe(expectedColor);
});
