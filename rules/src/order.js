// Made once: on Android, each String#localeCompare builds a collator of its own in Java.
export const compareNames = new Intl.Collator().compare;

// For days, times and ids.
export function comparePlain(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
