import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useSelector } from "react-redux";
import { useRecord } from "../../hooks/useRecord";
import { useSettledText } from "../../hooks/useSettledText";
import { selectStagesById } from "../../store/records/organizationSelectors";
import PickerField from "../forms/PickerField";
import { dotted } from "../../utils/dotted";
import { useProspects } from "./useProspects";

const NO_PROSPECT = { value: null, label: "None" };

// Chooses the form's "pipelineItemId" among the owner's prospects. `onChoose` gets the prospect, or undefined.
export default function ProspectPickerRow({ form, ownerId, onChoose }) {
  const [typed, setTyped] = useState("");
  const search = useSettledText(typed.trim());
  const prospects = useProspects({ ownerId, search });
  const stagesById = useSelector(selectStagesById);
  const { record: linked } = useRecord("pipelineItems", useWatch({ control: form.control, name: "pipelineItemId" }));

  const options = prospects.items.map((prospect) => ({
    value: prospect.id,
    label: prospect.prospectName,
    detail: dotted(prospect.company, stagesById[prospect.stageId]?.name)
  }));

  return (
    <PickerField
      form={form}
      label="Prospect"
      message={prospects.error?.message}
      name="pipelineItemId"
      onChange={(id) => onChoose?.(prospects.items.find((prospect) => prospect.id === id))}
      onClose={() => setTyped("")}
      onEndReached={prospects.loadMore}
      onSearch={setTyped}
      options={search ? options : [NO_PROSPECT, ...options]}
      text={linked?.prospectName}
    />
  );
}
