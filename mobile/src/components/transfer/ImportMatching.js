import { useSelector } from "react-redux";
import { selectStages } from "../../store/records/organizationSelectors";
import { selectOwnerOptions } from "../../store/transfer/transferSelectors";
import { offeredOptions } from "../../utils/options";
import ColumnChoices from "./ColumnChoices";
import LabelChoices from "./LabelChoices";
import LayoutChoices from "./LayoutChoices";

export default function ImportMatching({ preview, choices, onChoose }) {
  const stages = useSelector(selectStages);
  const ownerOptions = useSelector(selectOwnerOptions);

  return (
    <>
      <ColumnChoices
        columns={preview.columns}
        mapping={choices.mapping ?? preview.mapping}
        onChange={(mapping) => onChoose({ mapping })}
      />
      <LabelChoices
        defaultId={preview.stageId}
        defaultTitle="Default stage"
        matches={preview.stages}
        onDefault={(stageId) => onChoose({ stageId })}
        onMatch={(match) => onChoose({ stages: { ...choices.stages, ...match } })}
        optionsFor={(chosenId) => offeredOptions(stages, chosenId)}
        title="Stages"
      />
      {ownerOptions.length > 1 && (
        <LabelChoices
          defaultId={preview.ownerId}
          defaultTitle="Default owner"
          matches={preview.owners}
          onDefault={(ownerId) => onChoose({ ownerId })}
          onMatch={(match) => onChoose({ owners: { ...choices.owners, ...match } })}
          optionsFor={() => ownerOptions}
          title="Owners"
        />
      )}
      <LayoutChoices choices={choices} onChoose={onChoose} preview={preview} />
    </>
  );
}
