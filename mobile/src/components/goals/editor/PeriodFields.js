import { periodAround, shiftPeriod, unitOf } from "@fieldpace/rules/periods";
import { GOAL_REPEATS } from "@fieldpace/rules/validation/goal";
import { useWatch } from "react-hook-form";
import { useSelector } from "react-redux";
import { REPEAT_LABELS } from "../../../constants/goalLabels";
import { selectToday } from "../../../store/clock/clockSlice";
import { selectOrganization } from "../../../store/records/organizationSelectors";
import ChipRow from "../../basics/ChipRow";
import ChipsField from "../../forms/ChipsField";
import DateField from "../../forms/DateField";
import FieldRow from "../../forms/FieldRow";
import FieldFrame from "../../forms/parts/FieldFrame";

const REPEATS = [
  { value: null, label: "Never" },
  ...GOAL_REPEATS.map((value) => ({ value, label: REPEAT_LABELS[value] }))
];

function presetsAround(today, weekStart) {
  const current = (unit) => periodAround(today, unit, weekStart);
  return {
    "This week": current("week"),
    "Next week": shiftPeriod(current("week"), 1),
    "This month": current("month"),
    "This quarter": current("quarter"),
    "This year": current("year")
  };
}

// The period and the repeat follow each other, since a goal can repeat only over a whole week, month or quarter.
export default function PeriodFields({ form, canRepeat }) {
  const today = useSelector(selectToday);
  const { weekStart } = useSelector(selectOrganization);
  const [from, to, repeat] = useWatch({ control: form.control, name: ["startDate", "endDate", "repeat"] });
  const presets = presetsAround(today, weekStart);
  const names = Object.keys(presets);

  function setPeriod(period) {
    form.change("startDate", period.from);
    form.change("endDate", period.to);
  }

  function onPreset(name) {
    const unit = unitOf(presets[name]);
    if (repeat) form.change("repeat", GOAL_REPEATS.includes(unit) ? unit : null);
    setPeriod(presets[name]);
  }

  function onRepeat(unit) {
    const fits = unit === null || unit === unitOf({ from, to });
    setPeriod(fits ? { from, to } : periodAround(from > today ? from : today, unit, weekStart));
  }

  return (
    <>
      <FieldFrame label="Period">
        <ChipRow
          onChange={onPreset}
          options={names.map((name) => ({ value: name, label: name }))}
          value={names.find((name) => presets[name].from === from && presets[name].to === to)}
        />
      </FieldFrame>
      <FieldRow>
        <DateField form={form} label="Start" name="startDate" onChange={(day) => setPeriod({ from: day, to })} />
        <DateField form={form} label="End" name="endDate" />
      </FieldRow>
      {canRepeat && (
        <ChipsField
          form={form}
          hint={repeat && `A fresh goal starts by itself every ${repeat}`}
          label="Repeat"
          name="repeat"
          onChange={onRepeat}
          options={REPEATS}
        />
      )}
    </>
  );
}
