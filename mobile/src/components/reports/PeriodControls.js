import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { spacing, textStyles } from "../../constants/theme";
import { selectToday } from "../../store/clock/clockSlice";
import { periodText } from "../../utils/reportText";
import IconButton from "../basics/IconButton";
import SegmentedSwitch from "../basics/SegmentedSwitch";
import CustomPeriodDialog from "./CustomPeriodDialog";

const UNITS = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "quarter", label: "Quarter" },
  { value: "custom", label: "Custom" }
];

// Takes what useReportPeriod gives. `children` sits beside the stepper.
export default function PeriodControls({ unit, period, chooseUnit, chooseCustom, step, children }) {
  const today = useSelector(selectToday);
  const [isAsking, setIsAsking] = useState(false);
  const onUnit = (chosenUnit) => (chosenUnit === "custom" ? setIsAsking(true) : chooseUnit(chosenUnit));

  return (
    <>
      <SegmentedSwitch onChange={onUnit} options={UNITS} value={unit} />
      <View style={styles.row}>
        <View style={styles.stepper}>
          <IconButton icon={ChevronLeft} label="Previous period" onPress={() => step(-1)} />
          <Text aria-live="polite" style={[textStyles.strong, styles.period]}>
            {periodText(period, today)}
          </Text>
          <IconButton disabled={period.to >= today} icon={ChevronRight} label="Next period" onPress={() => step(1)} />
        </View>
        {children}
      </View>
      {isAsking && <CustomPeriodDialog onChoose={chooseCustom} onClose={() => setIsAsking(false)} period={period} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.betweenChips
  },
  stepper: { flexDirection: "row", flexGrow: 1, flexBasis: 196, alignItems: "center", gap: 4 },
  period: { flex: 1, textAlign: "center" }
});
