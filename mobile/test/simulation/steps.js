import { COLLECTION_PATHS } from "@fieldpace/rules/collections";
import { readClock } from "../../src/store/clock/clockSlice";
import { addRecord, editRecord, removeRecord, restoreRecord } from "../../src/store/edits/editThunks";
import { selectOwnRecords } from "../../src/store/records/recordSelectors";
import { answerKey, selectAnswer } from "../../src/store/server/answersSlice";
import { loadAnswer } from "../../src/store/server/serverThunks";
import { syncNow } from "../../src/store/sync/syncThunks";
import { DAY_MS } from "../support/times";
import { withExpiredToken } from "../sync/syncHelpers";

const TEXT_FIELDS = { tasks: "notes", goals: "title", pipelineItems: "prospectName", production: "productType" };

const choose = (options, pick) => options[pick % options.length];

export function newFields(collection, firm) {
  return {
    tasks: { title: "Call" },
    goals: { title: "Calls", metric: "activityCount", target: 2, startDate: "2027-01-04", endDate: "2027-01-10" },
    pipelineItems: { prospectName: "Harbor Dental", stageId: firm.stages.New.id },
    production: { amount: 100, date: "2027-01-07" }
  }[collection];
}

// Each edit that can carry text carries a mark of its own, by which it is found in the log.
async function attempt(world, phone, collection, id, makeThunk, { isMarked = true } = {}) {
  const mark = isMarked ? `mark ${world.attempts.length}` : null;
  const record = await phone.run((store) => store.dispatch(makeThunk({ [TEXT_FIELDS[collection]]: mark }, store)));
  // An edit that the app died in the middle of was never confirmed to its user, and may or may not be sent.
  world.attempts.push({ userId: phone.person.id, id, mark, isConfirmed: record !== null });
}

function chooseRecord(phone, collection, pick) {
  return phone.run(({ getState }) => {
    const browsed = selectAnswer(getState(), answerKey(COLLECTION_PATHS[collection]))?.data?.items ?? [];
    return choose([...selectOwnRecords(getState(), collection), ...browsed], pick);
  });
}

async function edit(world, phone, { collection, record: pick }, changesFor) {
  const record = await chooseRecord(phone, collection, pick);
  if (!record) return;
  await attempt(world, phone, collection, record.id, (marked, store) =>
    editRecord(collection, record, { ...marked, ...changesFor(record, store) })
  );
}

function advanced(world, { collection, stage }, record, store) {
  if (collection === "pipelineItems") return { stageId: choose(Object.values(world.firm.stages), stage).id };
  if (collection === "goals") return { target: record.target + 1 };
  if (collection === "production") return { amount: record.amount + 1 };
  if (record.status === "done") return { status: "open", completedAt: null, completedOn: null };
  return { status: "done", completedAt: store.dispatch(readClock()), completedOn: "2027-01-07" };
}

export const STEPS = {
  async add(world, phone, { collection, person, link }) {
    const ownerId = person === null ? phone.person.id : choose(world.people, person).id;
    const canLink = collection === "tasks" || collection === "production";
    const prospect = canLink ? await chooseRecord(phone, "pipelineItems", link) : null;
    const fields = { ...newFields(collection, world.firm), id: phone.device.newId(), ownerId };
    await attempt(world, phone, collection, fields.id, (marked) =>
      addRecord(collection, { ...fields, ...marked, pipelineItemId: prospect?.id })
    );
  },

  rename: (world, phone, step) => edit(world, phone, step, () => ({})),

  advance: (world, phone, step) => edit(world, phone, step, (record, store) => advanced(world, step, record, store)),

  handOver: (world, phone, step) => edit(world, phone, step, () => ({ ownerId: choose(world.people, step.person).id })),

  async remove(world, phone, { collection, record: pick }) {
    const record = await chooseRecord(phone, collection, pick);
    if (!record) return;
    world.lastRemoved.set(phone, { collection, record });
    await attempt(world, phone, collection, record.id, () => removeRecord(collection, record), { isMarked: false });
  },

  async restore(world, phone) {
    const { collection, record } = world.lastRemoved.get(phone) ?? {};
    if (!record) return;
    await attempt(world, phone, collection, record.id, () => restoreRecord(collection, record), { isMarked: false });
  },

  browse: (world, phone, { collection }) =>
    phone.run(({ dispatch }) => dispatch(loadAnswer(COLLECTION_PATHS[collection]))),

  sync: (world, phone) => phone.run(({ dispatch }) => dispatch(syncNow())),

  setSignal: (world, phone, { isConnected }) => phone.device.network.setConnected(isConnected),

  kill: (world, phone, { afterWrites }) => phone.killAfterWrites(afterWrites),

  setClock: (world, phone, { daysOff }) => phone.device.clock.set(Date.now() + daysOff * DAY_MS),

  expireToken: (world, phone) => phone.device.network.intercept(withExpiredToken(world.network.carry)),

  changeRole: ({ firm }, phone, { role }) => firm.admin.patch(`/users/${phone.person.id}`, { role }),

  changeTeam: ({ firm }, phone, { isInTeam }) =>
    firm.admin.patch(`/users/${phone.person.id}`, { teamId: isInTeam ? firm.team.id : null })
};
