import { EDITABLE_COLLECTIONS } from "@fieldpace/rules/collections";
import { NOTIFICATION_KINDS } from "@fieldpace/rules/notifications";
import { GOAL_METRICS, GOAL_REPEATS, GOAL_STATUSES } from "@fieldpace/rules/validation/goal";
import { ROLES, STAGE_KINDS } from "@fieldpace/rules/validation/organization";
import { CALL_OUTCOMES, TASK_STATUSES } from "@fieldpace/rules/validation/task";
import { EXPORT_TABLES } from "../../src/service/transfer/exportTables.js";
import { PRIVATE_WORD } from "./scene.js";

const NO_ID = "00000000-0000-0000-0000-000000000000";

const TEXTS = [
  ["", " ", "\0", "a\0b", "\ud83d", "\\u0000", "😀".repeat(120), "İ".repeat(120), "\u202e", "\u0301", "\u001f"],
  ["%", "_", "\\", "'", '"', "?", "??", ":now", "$1", "{}", "{", "a\r\nb", "=1+1", "<b>", "../", ",", ";", "\t"],
  ["__proto__", "constructor", "null", "x".repeat(121), "x".repeat(1025), "pat@example.com", "a long password"]
];

const NUMBERS = [0, 1, -1, 1.5, 6, 201, 1440, 2 ** 15, 2 ** 31, 1e11, 1e11 + 1, 2 ** 53 - 1, 1e308, "1", "1e3", "NaN"];

const DAYS_AND_TIMES = [
  ["2027-01-01", "2027-01-04", "2027-01-10", "2027-01-31", "2028-02-29", "1970-01-01", "2199-12-31"],
  ["2027-02-30", "0000-01-01", "9999-12-31", "infinity", "now", "2027-01-07T24:00:00Z", "2027-01-07T10:00"],
  ["2027-01-07T15:00:00Z", "2027-01-05T15:00:00.123456789Z", "1970-01-01T00:00:00Z", "2199-12-31T23:59:59Z"],
  ["1970-01-01T00:00:00+23:59", "2199-12-31T23:59:59-23:59"]
];

const WORDS = [
  [TASK_STATUSES, CALL_OUTCOMES, GOAL_METRICS, GOAL_STATUSES, GOAL_REPEATS, ROLES, STAGE_KINDS, EDITABLE_COLLECTIONS],
  ["true", "false", "due", "dueLatest", "completed", "quiet", "noNextStep", "move", "archive", "android"],
  ["JPY", "KWD", "Pacific/Kiritimati", "Etc/GMT+12", "AET", "Factory", "+05:30", ...EXPORT_TABLES.keys()]
];

const CURSORS = [[1], ["x"], ["\0", NO_ID], ["infinity", NO_ID], [null, {}], ["now", 1e30], [1e10, 1, NO_ID]].map(
  (keys) => Buffer.from(JSON.stringify(keys)).toString("base64url")
);

const MAPPINGS = ['{"prospectName":[0]}', '{"prospectName":[9]}', '{"notes":[1,1,2]}', `{"__proto__":"${NO_ID}"}`];

const NOT_TEXT = [null, true, false, {}, { toString: 1 }, [], [[]], [null], [0, 0, 6], [NO_ID], NOTIFICATION_KINDS];

// Values at and past the edge of every rule, and real ids that are of the wrong kind for most fields.
export function oddValues(scene) {
  const { owner, colleague, manager, outsider, deactivated, team, stages, types } = scene;
  const { task, goal, prospect, sale, pastImport } = scene;
  const people = [owner, colleague, manager, outsider, deactivated];
  const records = [team, stages.New, stages.Won, types.Call, task, goal, prospect, sale, pastImport];
  const ids = [NO_ID, owner.id.toUpperCase(), ...[...people, ...records].map(({ id }) => id)];
  const scopes = ["me", "team", `team:${team.id}`, `team:${NO_ID}`, `user:${owner.id}`, `user:${outsider.id}`];

  const scalars = [TEXTS, NUMBERS, DAYS_AND_TIMES, WORDS, CURSORS, MAPPINGS, PRIVATE_WORD, ids, scopes].flat(Infinity);
  return [...scalars, ...NOT_TEXT, ids, [manager.id]];
}
