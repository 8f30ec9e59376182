import { ApiError } from "../../errors.js";
import { readImport } from "./readImport.js";

process.on("message", async (input) => {
  try {
    process.send({ reading: await readImport(input) });
  } catch (error) {
    // An error loses its class on the way to another process.
    process.send(error instanceof ApiError ? { refusal: { ...error, message: error.message } } : { fault: error });
  }
});
