import { after, before, beforeEach } from "node:test";
import { bodyOf, makeFirm } from "../support/firm.js";
import { startTestApi } from "../support/testApi.js";

// 10:00 in New York, where the firm is.
const THURSDAY_MORNING = "2027-01-07T15:00:00.000Z";

export const THIS_WEEK = { startDate: "2027-01-04", endDate: "2027-01-10" };

// Gives each test of the file a new firm, on Thursday 7 January 2027. A test moves the clock by setting `time`.
export function setUpGoalTests() {
  const world = {
    addGoal(person, fields) {
      const calls = { title: "Calls", metric: "activityCount", activityTypeId: world.types.Call.id, target: 2 };
      return person.post("/goals", { ...calls, ...THIS_WEEK, ...fields });
    },
    goal: (person, fields) => bodyOf(world.addGoal(person, fields)),
    call(person, fields) {
      const call = { title: "Call", activityTypeId: world.types.Call.id, status: "done" };
      return bodyOf(person.post("/tasks", { ...call, ...fields }));
    },
    reread: (goal) => bodyOf(world.admin.get(`/goals/${goal.id}`))
  };

  before(async () => {
    world.api = await startTestApi({ now: () => new Date(world.time) });
  });
  beforeEach(async () => {
    world.time = THURSDAY_MORNING;
    Object.assign(world, await makeFirm(world.api.url));
  });
  after(() => world.api.stop());
  return world;
}
