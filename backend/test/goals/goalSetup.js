import { THIS_WEEK } from "../support/clock.js";
import { withFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";

// Gives each test of the file a new firm, and these ways to work in it.
export function withGoalFirm() {
  const firm = {
    postGoal(person, fields) {
      const calls = { title: "Calls", metric: "activityCount", activityTypeId: firm.types.Call.id, target: 2 };
      return person.post("/goals", { ...calls, ...THIS_WEEK, ...fields });
    },
    addGoal: (person, fields) => bodyOf(firm.postGoal(person, fields)),
    addCall(person, fields) {
      const call = { title: "Call", activityTypeId: firm.types.Call.id, status: "done" };
      return bodyOf(person.post("/tasks", { ...call, ...fields }));
    },
    reread: (goal) => bodyOf(firm.admin.get(`/goals/${goal.id}`))
  };

  withFirm((members) => Object.assign(firm, members));
  return firm;
}
