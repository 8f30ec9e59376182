import { randomUUID } from "node:crypto";
import { inviteStatus } from "@fieldpace/rules/codes";
import { findUser, insertUser } from "../../repository/accounts/userRepository.js";
import { findInvite, markInviteUsed } from "../../repository/organization/inviteRepository.js";
import { saveActivityType, saveStage } from "../../repository/organization/listRepository.js";
import { insertOrganization, insertSyncCounter } from "../../repository/organization/organizationRepository.js";
import { FailedAttempt, limitAttempts } from "../../security/attemptLimits.js";
import { hashPassword } from "../../security/passwords.js";
import { addManagerToTeam } from "../organization/teamService.js";
import { writeAsServer } from "../records/writes.js";
import { signInWithPassword } from "./passwordService.js";
import { rememberKey, writeAccountOnce } from "./repeatedWrites.js";
import { requireKnownTimeZone } from "./timeZones.js";
import { openSignIn } from "./tokenService.js";

const FIRST_ACTIVITY_TYPES = [
  { name: "Call", kind: "call" },
  { name: "Meeting", kind: "meeting" },
  { name: "Follow-up", kind: "followUp" },
  { name: "Referral", kind: "referral" }
];

const FIRST_STAGES = [
  { name: "New", kind: "open" },
  { name: "Contacted", kind: "open" },
  { name: "Fact-find", kind: "open" },
  { name: "Proposal", kind: "open" },
  { name: "Won", kind: "won" },
  { name: "Lost", kind: "lost" }
];

const EMAIL_TAKEN = { email: "This email already has an account. Sign in instead." };

function emailTaken() {
  return FailedAttempt.inFields(400, "invalid", EMAIL_TAKEN);
}

async function requireOpenInvite(db, { code, email }, time) {
  const invite = await findInvite(db, { code });
  if (invite && inviteStatus(invite, time) === "open") return invite;

  // Someone whose sign-up went through, but whose answer was lost, needs to hear that they have an account.
  const wasUsedByThem = invite?.usedBy && (await findUser(db, { id: invite.usedBy, email }));
  const fields = { inviteCode: "Invite code expired", ...(wasUsedByThem && EMAIL_TAKEN) };
  throw FailedAttempt.inFields(410, "inviteExpired", fields);
}

async function addUser(trx, fields) {
  const user = await insertUser(trx, { id: randomUUID(), ...fields });
  if (!user) throw emailTaken();
  return user;
}

function foundOrganization(context, key, account, { organizationName, currency }) {
  return context.db.transaction(async (trx) => {
    // Nobody else can see the organization yet, so its rows are numbered here and its counter starts after them.
    let seq = 0;
    const orgId = randomUUID();
    await insertOrganization(trx, {
      id: orgId,
      name: organizationName,
      currency,
      createdAt: context.now(),
      seq: ++seq
    });
    for (const [order, type] of FIRST_ACTIVITY_TYPES.entries()) {
      await saveActivityType(trx, { ...type, id: randomUUID(), orgId, order, seq: ++seq });
    }
    for (const [order, stage] of FIRST_STAGES.entries()) {
      await saveStage(trx, { ...stage, id: randomUUID(), orgId, order, seq: ++seq });
    }
    const user = await addUser(trx, { ...account, orgId, role: "admin", seq: ++seq });
    await insertSyncCounter(trx, orgId, seq);
    await rememberKey(context, trx, user, key);
    return openSignIn(context, trx, user);
  });
}

function joinOrganization(context, key, account, { orgId, code }) {
  return writeAsServer(context, orgId, async (write) => {
    const { trx, nextSeq, now } = write;
    // Read again under the lock: of two sign-ups racing for one code, only one finds it open.
    const { role, teamId } = await requireOpenInvite(trx, { code, email: account.email }, now);
    const user = await addUser(trx, { ...account, orgId, role, teamId, seq: nextSeq() });
    await markInviteUsed(trx, code, user.id);
    if (teamId && role !== "agent") await addManagerToTeam(write, user);
    await rememberKey(context, trx, user, key);
    return openSignIn(context, trx, user);
  });
}

async function openAccount(context, address, key, input) {
  const { name, email, password, timeZone = "UTC", inviteCode } = input;
  await requireKnownTimeZone(context.db, timeZone);
  const invite = await limitAttempts(context, { address, email, guessed: "code" }, async () => {
    const now = context.now().toISOString();
    const found = inviteCode && (await requireOpenInvite(context.db, { code: inviteCode, email }, now));
    if (await findUser(context.db, { email })) throw emailTaken();
    return found;
  });
  const account = { name, email, timeZone, passwordHash: await hashPassword(context.settings, password) };
  return invite ? joinOrganization(context, key, account, invite) : foundOrganization(context, key, account, input);
}

export function signUp(context, address, key, input) {
  return writeAccountOnce(context, input.email, key, {
    write: () => openAccount(context, address, key, input),
    answerAgain: () => signInWithPassword(context, address, input)
  });
}
