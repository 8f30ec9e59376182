import DateField from "../forms/DateField";
import FieldRow from "../forms/FieldRow";
import MoneyField from "../forms/MoneyField";
import ProductTypeField from "../pipeline/ProductTypeField";

export default function SaleFields({ form, autoFocus }) {
  return (
    <>
      <FieldRow minWidth={140}>
        <MoneyField autoFocus={autoFocus} form={form} label="Amount" name="amount" />
        <DateField form={form} label="Date" name="date" />
      </FieldRow>
      <ProductTypeField form={form} />
    </>
  );
}
