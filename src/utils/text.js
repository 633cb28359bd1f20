const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Keeps an English `sentence` in order when it starts or ends with a Hebrew or Arabic name. */
export function forceLeftToRight(sentence) {
  return RIGHT_TO_LEFT_PATTERN.test(sentence) ? LEFT_TO_RIGHT_MARK + sentence + LEFT_TO_RIGHT_MARK : sentence;
}

const collator = new Intl.Collator();

/** Returns a copy of `items` in the phone locale's alphabetical order of the field `fieldName`. */
export function sortByText(items, fieldName) {
  return [...items].sort((first, second) => collator.compare(first[fieldName], second[fieldName]));
}
