import * as z from "zod";
import { numberText } from "../money.js";
import { MAX_TALLIES_AT_ONCE } from "./tally.js";

// The right count for a day's tallies of one type, which now stand at `loggedCount`.
export function recountSchema(loggedCount) {
  const most = loggedCount + MAX_TALLIES_AT_ONCE;
  const message = `Enter a whole number from 0 to ${numberText(most)}`;
  return z.object({ count: z.int(message).min(0, message).max(most, message) });
}
