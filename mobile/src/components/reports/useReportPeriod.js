import { periodAround, shiftPeriod } from "@fieldpace/rules/periods";
import { useState } from "react";
import { useSelector } from "react-redux";
import { selectToday } from "../../store/clock/clockSlice";
import { selectOrganization } from "../../store/records/organizationSelectors";

// The period is kept as steps away from today's, so that "this week" is still this week when the app is next opened.
export function useReportPeriod() {
  const today = useSelector(selectToday);
  const { weekStart } = useSelector(selectOrganization);
  const [{ unit, custom, steps }, setChoice] = useState({ unit: "month", steps: 0 });

  return {
    unit,
    period: shiftPeriod(custom ?? periodAround(today, unit, weekStart), steps),
    chooseUnit: (chosenUnit) => setChoice({ unit: chosenUnit, steps: 0 }),
    chooseCustom: (period) => setChoice({ unit: "custom", custom: period, steps: 0 }),
    step: (count) => setChoice((choice) => ({ ...choice, steps: choice.steps + count }))
  };
}
