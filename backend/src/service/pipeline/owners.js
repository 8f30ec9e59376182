import { actsFor } from "@fieldpace/rules/access";
import { forbidden } from "../errors.js";
import { requireActiveOwner } from "../records/references.js";

export async function requireOverseenOwner(write, version) {
  if (!actsFor(write.user, version.after.ownerId)) throw forbidden("The owner must be you or someone you oversee");
  await requireActiveOwner(write, version);
}
