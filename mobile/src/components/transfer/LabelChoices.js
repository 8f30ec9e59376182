import { countText } from "../../utils/countText";
import { dotted } from "../../utils/dotted";
import SectionTitle from "../basics/SectionTitle";
import FirstFew from "../layout/FirstFew";
import RowGroup from "../rows/RowGroup";
import ChoiceRow from "./ChoiceRow";

// The file's names for stages, or for owners, each with ours. Rows that have none, or no match, take the default.
export default function LabelChoices({ title, defaultTitle, matches, optionsFor, defaultId, onMatch, onDefault }) {
  return (
    <>
      <SectionTitle note="In Fieldpace" title={title} />
      <FirstFew count={10} items={matches} noun={title.toLowerCase()}>
        {(shown) => (
          <RowGroup>
            {shown.map(({ label, id, isMatched, rows }) => (
              <ChoiceRow
                key={label}
                detail={dotted(countText(rows, "row"), !isMatched && "no match, so the default")}
                isSettled={isMatched}
                onChange={(chosenId) => onMatch({ [label]: chosenId })}
                options={optionsFor(id)}
                title={`“${label}”`}
                value={id}
              />
            ))}
            <ChoiceRow
              detail={matches.length > 0 ? "For all other rows" : "For every row"}
              onChange={onDefault}
              options={optionsFor(defaultId)}
              title={defaultTitle}
              value={defaultId}
            />
          </RowGroup>
        )}
      </FirstFew>
    </>
  );
}
