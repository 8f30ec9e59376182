import * as z from "zod";
import { MAX_PAGE_ROWS } from "../limits.js";
import { idField } from "./fields.js";

const TOKEN_MESSAGE = "Give a push token of at most 1,024 ASCII characters, without spaces";

export const pushTokenSchema = z.object({ pushToken: z.string(TOKEN_MESSAGE).regex(/^[!-~]{1,1024}$/, TOKEN_MESSAGE) });

export const deviceSchema = pushTokenSchema.extend({ platform: z.enum(["ios", "android"], "Choose ios or android") });

export const readMarksSchema = z.object({
  ids: z.array(idField(), "Give a list of ids").max(MAX_PAGE_ROWS, `Give at most ${MAX_PAGE_ROWS} ids`)
});
