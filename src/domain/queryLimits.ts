/** The most values that Firestore takes in one `in` filter. */
export const MAX_IN_VALUES = 30;
