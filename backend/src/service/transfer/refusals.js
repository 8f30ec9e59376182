import { ApiError, invalid } from "../errors.js";

export const SAVE_AGAIN = "Save the list as .xlsx or as CSV UTF-8, and choose that file.";

export function unreadableFile(message) {
  return invalid({ file: message });
}

export function tooLarge(message) {
  return new ApiError(413, "tooLarge", message);
}
