import { StyleSheet } from "react-native";

export const colors = {
  page: "#f2f4f7",
  card: "#ffffff",
  cardBorder: "#e2e8f0",
  divider: "#f1f5f9",
  tile: "#f8fafc",
  track: "#e4e7ec",
  scrim: "rgba(15, 23, 42, 0.6)",
  shadow: "rgba(15, 23, 42, 0.25)",

  heading: "#0f172a",
  label: "#334155",
  secondary: "#667085",

  accent: "#0f766e",
  onAccent: "#ffffff",
  input: "#f9fafb",
  inputBorder: "#7d8899",
  chipBorder: "#d0d5dd",
  selected: "#ccfbf1",
  onSelected: "#115e59",

  summary: "#111827",
  summaryTrack: "#374151",
  onDark: "#ffffff",
  onDarkMuted: "#cbd5e1",
  onDarkMint: "#d1fae5",
  tag: "#312e81",
  onTag: "#e0e7ff",

  // For dark surfaces only: on white its contrast is 2.3.
  brightGreen: "#22c55e",
  onBrightGreen: "#05250f",
  darkTile: "#0d1f17",
  darkTileBorder: "#17412d",
  onDarkTile: "#e6f6ec",
  tabBar: "#060a09",
  tabBarLine: "#143225",
  tabIdle: "#7b8a82",

  night: "#05070b",
  nightGlow: "rgba(34, 197, 94, 0.28)",
  nightInput: "#0d1512",
  nightInputBorder: "#5a6b60",
  onNightMuted: "#a3b3aa",
  nightAccent: "#39dc3d",
  onNightAccent: "#082209"
};

// One tone colours a badge, a percent and a bar together. `onDark` replaces `text` on the summary card.
export const tones = {
  success: { text: "#067647", fill: "#ecfdf3", border: "#abefc6", onDark: colors.brightGreen },
  warning: { text: "#b54708", fill: "#fffaeb", border: "#fedf89", onDark: "#fdb022" },
  danger: { text: "#b42318", fill: "#fef3f2", border: "#fecdca", onDark: "#fda29b" },
  info: { text: "#175cd3", fill: "#eff8ff", border: "#b2ddff", onDark: "#84caff" },
  accent: { text: colors.accent, fill: "#f0fdfa", border: "#99f6e4", onDark: "#5eead4" },
  neutral: { text: "#475467", fill: colors.tile, border: colors.chipBorder, onDark: colors.onDarkMuted }
};

export const spacing = { gutter: 16, card: 12, betweenCards: 10, betweenChips: 8 };

export const radii = { tile: 10, control: 12, card: 14, summary: 18, pill: 999 };

export const sizes = { touchTarget: 44, control: 48, tabBar: 56, plusButton: 56 };

export const textStyles = StyleSheet.create({
  meta: { fontSize: 12, color: colors.secondary },
  body: { fontSize: 14, color: colors.heading },
  secondary: { fontSize: 14, color: colors.secondary },
  strong: { fontSize: 14, fontWeight: "700", color: colors.heading },
  label: { fontSize: 14, fontWeight: "700", color: colors.label },
  rowTitle: { fontSize: 15, fontWeight: "700", color: colors.heading },
  cardTitle: { fontSize: 16, fontWeight: "800", color: colors.heading },
  section: { fontSize: 17, fontWeight: "800", color: colors.heading },
  pageTitle: { fontSize: 23, fontWeight: "800", color: colors.heading },
  summaryTotal: { fontSize: 26, fontWeight: "800", color: colors.onDark },
  summaryTitle: { fontSize: 20, fontWeight: "800", color: colors.onDark },
  summaryStrong: { fontSize: 14, fontWeight: "700", color: colors.onDarkMint },
  summaryMeta: { fontSize: 12, color: colors.onDarkMuted }
});

export const surfaces = StyleSheet.create({
  card: { backgroundColor: colors.card, borderColor: colors.cardBorder, borderWidth: 1, borderRadius: radii.card },
  input: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.control,
    backgroundColor: colors.input,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radii.control
  },
  inputText: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    padding: 12,
    borderRadius: radii.control,
    fontSize: 15,
    color: colors.heading
  },
  iconTarget: { alignItems: "center", justifyContent: "center", width: sizes.touchTarget, height: sizes.touchTarget },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: spacing.card,
    paddingVertical: 10
  }
});
