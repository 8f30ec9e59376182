import { IMPORT_FIELD_LABELS, IMPORT_FIELDS } from "@fieldpace/rules/importMapping";
import { useState } from "react";
import Button from "../basics/Button";
import SectionTitle from "../basics/SectionTitle";
import RowGroup from "../rows/RowGroup";
import ChoiceRow from "./ChoiceRow";

const RARE_FIELDS = ["firstName", "middleName", "lastName", "currency", "status"];
const NO_COLUMN = { value: null, label: "None" };

function ColumnRow({ field, positions, columns, onChange }) {
  const options = columns
    .map(({ heading, example }, position) => ({ value: position, label: heading, detail: example }))
    .filter((option) => option.detail !== "");
  const [first, ...others] = positions.map((position) => columns[position]).filter(Boolean);
  const otherHeadings = others.map((column) => column.heading).join(", ");
  const shared = {
    title: IMPORT_FIELD_LABELS[field],
    text: first?.heading ?? NO_COLUMN.label,
    isSettled: Boolean(first)
  };

  if (field === "notes") {
    return (
      <ChoiceRow
        {...shared}
        detail={otherHeadings ? `And ${otherHeadings}` : first?.example}
        isMultiple
        message="Each column that you choose becomes a line of the notes."
        onChange={onChange}
        options={options}
        value={positions}
      />
    );
  }
  return (
    <ChoiceRow
      {...shared}
      detail={otherHeadings ? `If empty, ${otherHeadings}` : first?.example}
      message="Which column of the file holds this?"
      onChange={(position) => onChange(position === null ? [] : [position])}
      options={[NO_COLUMN, ...options]}
      value={positions[0] ?? null}
    />
  );
}

export default function ColumnChoices({ columns, mapping, onChange }) {
  const [showsAll, setShowsAll] = useState(false);
  const hasNameInParts = mapping.firstName.length > 0 || mapping.lastName.length > 0;
  const isRare = (field) => RARE_FIELDS.includes(field) || (field === "prospectName" && hasNameInParts);
  const fields = IMPORT_FIELDS.filter((field) => showsAll || mapping[field].length > 0 || !isRare(field));

  return (
    <>
      <SectionTitle note="In the file" title="Columns" />
      <RowGroup>
        {fields.map((field) => (
          <ColumnRow
            key={field}
            columns={columns}
            field={field}
            onChange={(positions) => onChange({ ...mapping, [field]: positions })}
            positions={mapping[field]}
          />
        ))}
        {fields.length < IMPORT_FIELDS.length && (
          <Button label="More fields" onPress={() => setShowsAll(true)} variant="link" />
        )}
      </RowGroup>
    </>
  );
}
