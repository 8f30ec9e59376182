// "Quill Freight · Term life", without the parts that are empty.
export function dotted(...parts) {
  return parts.filter(Boolean).join(" · ");
}
