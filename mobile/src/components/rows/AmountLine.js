import { briefMoneyText } from "@fieldpace/rules/money";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import { textStyles } from "../../constants/theme";
import { selectCurrency } from "../../store/records/organizationSelectors";

const NARROWEST_TEXT = 120;

// A row's words with its amount at the right. An amount that would squeeze the words goes under them.
export default function AmountLine({ title, detail, amount, children }) {
  const currency = useSelector(selectCurrency);
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.line}>
      <View style={[styles.words, { flexBasis: NARROWEST_TEXT * fontScale }]}>
        <Text numberOfLines={2} style={textStyles.rowTitle}>
          {title}
        </Text>
        {detail ? (
          <Text numberOfLines={2} style={textStyles.meta}>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {amount !== null && <Text style={textStyles.rowTitle}>{briefMoneyText(amount, currency)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 6 },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 }
});
