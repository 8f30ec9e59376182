import { ActivityIndicator, StyleSheet, Text } from "react-native";
import { colors, radii, sizes, tones } from "../../constants/theme";
import Touchable from "./Touchable";

const VARIANTS = {
  main: { fill: colors.accent, text: colors.onAccent },
  secondary: { fill: colors.card, border: colors.chipBorder, text: colors.accent },
  danger: { fill: colors.card, border: tones.danger.border, text: tones.danger.text },
  destructive: { fill: tones.danger.text, text: colors.onAccent },
  option: { shape: "option", fill: colors.card, border: colors.chipBorder, text: colors.heading, icon: colors.accent },
  dark: {
    shape: "tile",
    fill: colors.darkTile,
    border: colors.darkTileBorder,
    text: colors.onDarkTile,
    icon: colors.brightGreen
  },
  night: { fill: colors.nightAccent, text: colors.onNightAccent },
  link: { shape: "bare", text: colors.accent },
  quiet: { shape: "bare", text: colors.secondary },
  nightLink: { shape: "bare", text: colors.nightAccent }
};

export default function Button({ label, variant = "main", icon: Icon, isBusy, disabled, style, ...pressableProps }) {
  const { shape, fill, border = fill, text, icon = text } = VARIANTS[variant];
  const hasSmallLabel = shape === "tile" || shape === "bare";

  return (
    <Touchable
      aria-busy={Boolean(isBusy)}
      disabled={Boolean(disabled || isBusy)}
      style={[
        styles.button,
        styles[shape],
        { backgroundColor: fill, borderColor: border },
        disabled && styles.disabled,
        style
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={icon} size="small" />}
      {!isBusy && Icon && <Icon color={icon} size={hasSmallLabel ? 17 : 20} />}
      <Text
        numberOfLines={shape === "tile" ? 2 : undefined}
        maxFontSizeMultiplier={2}
        style={[
          styles.label,
          hasSmallLabel && styles.smallLabel,
          shape !== "option" && styles.centred,
          { color: text }
        ]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: radii.control
  },
  option: { justifyContent: "flex-start", gap: 10 },
  tile: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: 10, borderRadius: radii.tile },
  bare: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: 0, borderWidth: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, fontSize: 15, fontWeight: "700" },
  smallLabel: { fontSize: 14 },
  centred: { textAlign: "center" }
});
