import { canNameProspects } from "@fieldpace/rules/importMapping";
import SectionTitle from "../basics/SectionTitle";
import RowGroup from "../rows/RowGroup";
import ChoiceRow from "./ChoiceRow";

const SEPARATORS = [
  { value: ",", label: "Comma" },
  { value: ";", label: "Semicolon" },
  { value: "\t", label: "Tab" },
  { value: "|", label: "Bar" }
];

export default function LayoutChoices({ preview: { layout, mapping }, choices, onChoose }) {
  const headerOptions = [
    { value: 0, label: "No headings" },
    ...layout.firstRows.map(({ row, text }) => ({ value: row, label: `Row ${row}`, detail: text }))
  ];
  const asksSeparator = layout.separator !== null && (Boolean(choices.separator) || !canNameProspects(mapping));

  // Another layout has other columns, so they are guessed afresh.
  const onLayout = (changes) => onChoose({ headerRow: undefined, mapping: undefined, ...changes });

  return (
    <>
      <SectionTitle title="File" />
      <RowGroup>
        {layout.sheets.length > 1 && (
          <ChoiceRow
            onChange={(sheet) => onLayout({ sheet })}
            options={layout.sheets.map((name) => ({ value: name, label: name }))}
            title="Sheet"
            value={choices.sheet ?? layout.sheet}
          />
        )}
        {asksSeparator && (
          <ChoiceRow
            detail="What stands between two cells"
            onChange={(separator) => onLayout({ separator })}
            options={SEPARATORS}
            title="Separator"
            value={choices.separator ?? layout.separator}
          />
        )}
        <ChoiceRow
          detail="The list starts under them"
          onChange={(headerRow) => onLayout({ headerRow })}
          options={headerOptions}
          title="Headings"
          value={choices.headerRow ?? layout.headerRow}
        />
      </RowGroup>
    </>
  );
}
