// A spreadsheet runs a cell that starts with = + - or @ as a formula, and takes a number's leading zero or last digits
// away. An apostrophe in front keeps the cell as text. Exports add that mark, and imports take it off again.
export const NEEDS_TEXT_MARK = /^'*([=+\-@\t\r]|0\d+$|\d{12,}$)/;

export function withoutTextMark(text) {
  return text.startsWith("'") && NEEDS_TEXT_MARK.test(text) ? text.slice(1) : text;
}
