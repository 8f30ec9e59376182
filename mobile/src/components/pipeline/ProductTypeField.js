import { foldText } from "@fieldpace/rules/search";
import { useWatch } from "react-hook-form";
import { useSelector } from "react-redux";
import { selectProductTypes } from "../../store/pipeline/prospectSelectors";
import ChipRow from "../basics/ChipRow";
import TextField from "../forms/TextField";

const MOST_SUGGESTIONS = 8;

// Reports add up production by this text, so it suggests the spellings already in use.
export default function ProductTypeField({ form }) {
  const typed = useWatch({ control: form.control, name: "productType" });
  const suggestions = useSelector(selectProductTypes)
    .filter((type) => type !== typed && foldText(type).includes(foldText(typed)))
    .slice(0, MOST_SUGGESTIONS)
    .map((type) => ({ value: type, label: type }));

  return (
    <>
      <TextField
        form={form}
        label="Product type"
        name="productType"
        placeholder="Term life, annuity…"
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <ChipRow onChange={(type) => form.change("productType", type)} options={suggestions} scrolls />
      )}
    </>
  );
}
