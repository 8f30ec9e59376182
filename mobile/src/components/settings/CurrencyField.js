import { CURRENCIES } from "@fieldpace/rules/currencies";
import SelectField from "../forms/SelectField";

const OPTIONS = Object.entries(CURRENCIES).map(([code, { name }]) => ({ value: code, label: `${name} (${code})` }));

export default function CurrencyField({ form, isDark }) {
  return (
    <SelectField
      form={form}
      hint="Fixed once anyone has entered an amount"
      isDark={isDark}
      label="Currency"
      name="currency"
      options={OPTIONS}
    />
  );
}
