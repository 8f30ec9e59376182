import { Switch, View } from "react-native";
import { colors, surfaces } from "../../constants/theme";
import Touchable from "../basics/Touchable";
import RowText from "./RowText";

const TRACK_COLORS = { false: colors.inputBorder, true: colors.accent };

// The whole row is the switch, for a thumb and for a screen reader.
export default function SwitchRow({ label, detail, value, onChange }) {
  return (
    <Touchable
      accessibilityHint={detail}
      aria-checked={value}
      aria-label={label}

      onPress={() => onChange(!value)}
      role="switch"
      style={surfaces.row}
    >
      <RowText detail={detail} title={label} />
      <View aria-hidden style={{ pointerEvents: "none" }}>
        <Switch thumbColor={colors.card} trackColor={TRACK_COLORS} value={value} />
      </View>
    </Touchable>
  );
}
