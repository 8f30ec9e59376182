import { ApiError } from "../../errors.js";
import { readImport } from "./readImport.js";

process.on("message", async (input) => {
  try {
    process.send({ reading: await readImport(input) });
  } catch (error) {
    process.send(error instanceof ApiError ? { refusal: error.toData() } : { fault: error });
  }
});
