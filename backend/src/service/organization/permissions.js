import { isLeader } from "@fieldpace/rules/access";
import { findUser } from "../../repository/accounts/userRepository.js";
import { forbidden } from "../errors.js";
import { writeOnce } from "../records/writes.js";

function requireAdmin(user) {
  if (!user.active || user.role !== "admin") throw forbidden("Only an admin can do that");
}

export function requireLeader(user) {
  if (!user.active || !isLeader(user)) throw forbidden("Only a manager or an admin can do that");
}

// The user is read again under the lock, because the write that held it before may have demoted them.
function writeAs(requireRole, context, user, key, work) {
  return writeOnce(context, user, key, async (write) => {
    const writer = { ...user, ...(await findUser(write.trx, { id: user.id })) };
    requireRole(writer);
    return work({ ...write, user: writer });
  });
}

export function writeAsAdmin(context, user, key, work) {
  return writeAs(requireAdmin, context, user, key, work);
}

export function writeAsLeader(context, user, key, work) {
  return writeAs(requireLeader, context, user, key, work);
}
