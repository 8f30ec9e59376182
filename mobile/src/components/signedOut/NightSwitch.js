import { StyleSheet, Text, View } from "react-native";
import { colors, radii, sizes, spacing, textStyles } from "../../constants/theme";
import Touchable from "../basics/Touchable";

export default function NightSwitch({ options, value, onChange }) {
  return (
    <View role="radiogroup" style={styles.row}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            role="radio"
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Text style={[textStyles.strong, styles.label, isChosen && styles.chosenLabel]}>{option.label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.betweenChips },
  option: {
    flex: 1,
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    padding: 4,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: colors.nightInputBorder
  },
  chosen: { borderColor: colors.nightAccent, backgroundColor: colors.darkTile },
  label: { color: colors.onNightMuted, textAlign: "center" },
  chosenLabel: { color: colors.nightAccent }
});
