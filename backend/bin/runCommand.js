import { isDatabaseOutage } from "../src/config/database.js";

function explain(error) {
  if (!isDatabaseOutage(error)) return error.message;
  return `Can't use the database at DATABASE_URL: ${error.message || error.code}`;
}

// An operator's mistake gets a sentence and a failing exit code, not a stack trace.
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(explain(error));
    process.exit(1);
  }
}
