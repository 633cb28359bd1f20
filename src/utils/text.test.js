import { forceLeftToRight } from './text';

test('surrounds a sentence that has a Hebrew name with left-to-right marks', () => {
  expect(forceLeftToRight('שרה asked to join')).toBe('\u200eשרה asked to join\u200e');
});

test('leaves a sentence without right-to-left text unchanged', () => {
  expect(forceLeftToRight('王芳 asked to join')).toBe('王芳 asked to join');
});
