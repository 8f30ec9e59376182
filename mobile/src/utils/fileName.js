// A file name may take 255 bytes, and a letter up to four of them.
const LONGEST_PART = 40;

function wordsOf(text) {
  const shortened = [...text].slice(0, LONGEST_PART).join("");
  return shortened.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

// Keeps letters and digits only, so that every file system and mail app accepts the name.
export function fileNameOf(parts, extension) {
  return `${parts.flatMap(wordsOf).join("-")}.${extension}`;
}
