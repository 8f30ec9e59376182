import { localDayOf, localTimeOn } from "@fieldpace/rules/days";
import { readClock } from "../clock/clockSlice";
import { addRecords } from "../edits/editThunks";

const NOON = 12;

// A tally is a done task that was never planned. `day` is today unless given. Resolves with the tasks, or null.
export function logTallies(activityType, count, day) {
  return (dispatch) => {
    const now = dispatch(readClock());
    const completedOn = day ?? localDayOf(now);
    const tally = {
      title: activityType.name,
      activityTypeId: activityType.id,
      isTally: true,
      status: "done",
      completedAt: completedOn === localDayOf(now) ? now : localTimeOn(completedOn, NOON),
      completedOn
    };
    return dispatch(addRecords("tasks", Array(count).fill(tally)));
  };
}
