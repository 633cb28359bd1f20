/** The most values that Firestore accepts in an `in` filter. */
export const MAX_IN_FILTER_VALUES = 30;
