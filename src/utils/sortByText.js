const collator = new Intl.Collator();

/** Returns a copy of `items` in the phone locale's alphabetical order of the field `fieldName`. */
export function sortByText(items, fieldName) {
  return [...items].sort((first, second) => collator.compare(first[fieldName], second[fieldName]));
}
