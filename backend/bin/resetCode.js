import { RESET_CODE_MINUTES } from "@fieldpace/rules/codes";
import { emailField } from "@fieldpace/rules/validation/fields";
import { withDatabase } from "../src/config/database.js";
import { readDatabaseUrl } from "../src/config/settings.js";
import { issueResetCodeAsOperator } from "../src/service/accounts/resetCodeService.js";
import { runCommand } from "./runCommand.js";

// For a sole admin who has forgotten their password, and so has nobody to ask in the app.
await runCommand(async () => {
  const email = emailField.safeParse(process.argv[2]).data;
  if (!email) throw new Error("Usage: npm run reset-code -- name@example.com");

  const { code } = await withDatabase(readDatabaseUrl(process.env), (db) =>
    issueResetCodeAsOperator({ db, now: () => new Date() }, email)
  );
  console.log(`Reset code for ${email}: ${code}`);
  console.log(`It works once, for ${RESET_CODE_MINUTES} minutes, under "Forgot your password?" in the app.`);
});
