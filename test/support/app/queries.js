import { screen } from '@testing-library/react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getTab(name) {
  return screen.getByRole('tab', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Replaces the narrow no-break space that some ICU versions put before AM and PM. */
export function normalizeSpaces(text) {
  return text.replace(/\u202f/g, ' ');
}

/** Returns every visible text that matches `pattern`, in tree order. */
export function getTexts(pattern) {
  return screen.queryAllByText(pattern).map(element => normalizeSpaces(getTextContent(element)));
}
