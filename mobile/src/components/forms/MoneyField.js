import { CURRENCIES } from "@fieldpace/rules/currencies";
import { amountText, moneyText, parseMoney } from "@fieldpace/rules/money";
import { useWatch } from "react-hook-form";
import { StyleSheet, Text } from "react-native";
import { useSelector } from "react-redux";
import { colors } from "../../constants/theme";
import { selectCurrency } from "../../store/records/organizationSelectors";
import TextField from "./TextField";

// Holds the text as typed; typedAmountField in the schema turns it into minor units.
export default function MoneyField({ form, name, ...fieldProps }) {
  const currency = useSelector(selectCurrency);
  const { amount, error } = parseMoney(useWatch({ control: form.control, name }) ?? "", currency);

  return (
    <TextField
      form={form}
      hint={error ? undefined : `Reads as ${moneyText(amount, currency)}`}
      inputMode="decimal"
      leading={<Text style={styles.symbol}>{CURRENCIES[currency].symbol}</Text>}
      name={name}
      placeholder={amountText(0, currency)}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  symbol: { marginLeft: 12, marginRight: -6, fontSize: 15, color: colors.secondary }
});
