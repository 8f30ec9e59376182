import { moneyText } from "@fieldpace/rules/money";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Share from "lucide-react-native/icons/share";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, sizes, textStyles, tones } from "../../constants/theme";
import { selectCurrency } from "../../store/records/organizationSelectors";
import { countText } from "../../utils/countText";
import { dotted } from "../../utils/dotted";
import { changeText, goalsMetText, outOfText } from "../../utils/reportText";
import Button from "../basics/Button";
import SummaryCard from "../basics/SummaryCard";
import Touchable from "../basics/Touchable";

function ProductionChange({ total, previous }) {
  const text = changeText(total, previous.production, previous);
  if (!text) return null;

  const isDown = total < previous.production;
  const Icon = isDown ? TrendingDown : TrendingUp;
  const color = isDown ? tones.warning.onDark : colors.onDarkMint;

  return (
    <View style={styles.line}>
      <Icon color={color} size={16} />
      <Text style={[textStyles.summaryStrong, styles.words, { color }]}>{text}</Text>
    </View>
  );
}

export default function ReportSummary({ report, isExporting, onExport, onOpenSales }) {
  const currency = useSelector(selectCurrency);
  const { production, tasks, goals, previous } = report;
  const totalText = moneyText(production.total, currency);
  const counts = dotted(
    countText(production.count, "sale"),
    `${outOfText(tasks.completed, tasks.due)} tasks done`,
    `${goalsMetText(goals)} goals met`
  );
  const exportButton = (
    <Button icon={Share} isBusy={isExporting} label="Export PDF" onPress={onExport} variant="dark" />
  );

  return (
    <SummaryCard corner={exportButton} tag="Production">
      <Touchable
        aria-label={`Production: ${totalText}`}
        onPress={() => onOpenSales("Production")}
        style={[styles.line, styles.total]}
      >
        <Text adjustsFontSizeToFit numberOfLines={1} style={[textStyles.summaryTotal, styles.words]}>
          {totalText}
        </Text>
        <ChevronRight color={colors.onDarkMuted} size={20} />
      </Touchable>
      <ProductionChange previous={previous} total={production.total} />
      <Text style={textStyles.summaryMeta}>{counts}</Text>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  total: { minHeight: sizes.touchTarget, marginVertical: -8 },
  words: { flexShrink: 1 }
});
