import { useNavigation } from "@react-navigation/native";
import Banknote from "lucide-react-native/icons/banknote";
import ListPlus from "lucide-react-native/icons/list-plus";
import Plus from "lucide-react-native/icons/plus";
import Tally5 from "lucide-react-native/icons/tally-5";
import Target from "lucide-react-native/icons/target";
import UserPlus from "lucide-react-native/icons/user-plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "../components/basics/Button";
import Touchable from "../components/basics/Touchable";
import Overlay from "../components/dialogs/Overlay";
import Columns from "../components/layout/Columns";
import { colors, radii, sizes, spacing } from "../constants/theme";

const SHORTCUTS = [
  { label: "New task", icon: ListPlus, route: "TaskEditor" },
  { label: "New prospect", icon: UserPlus, route: "ProspectEditor" },
  { label: "New goal", icon: Target, route: "GoalEditor" },
  { label: "Record production", icon: Banknote, route: "ProductionEditor" },
  { label: "Log activity", icon: Tally5, route: "LogActivity" }
];

function GreenButton({ icon: Icon, label, bottom, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.greenButton, { bottom }]}>
      <Icon color={colors.onBrightGreen} size={26} strokeWidth={2.5} />
    </Touchable>
  );
}

export default function QuickMenu() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const bottom = useSafeAreaInsets().bottom + sizes.tabBar + spacing.gutter;

  function onChoose(route) {
    setIsOpen(false);
    navigation.navigate(route, {});
  }

  if (!isOpen) return <GreenButton bottom={bottom} icon={Plus} label="Add" onPress={() => setIsOpen(true)} />;

  return (
    <Overlay onClose={() => setIsOpen(false)}>
      <View style={[styles.tiles, { bottom: bottom + sizes.plusButton + spacing.gutter }]}>
        <Columns minWidth={130}>
          {SHORTCUTS.map(({ label, icon, route }) => (
            <Button
              key={route}
              icon={icon}
              label={label}
              onPress={() => onChoose(route)}
              style={styles.tile}
              variant="dark"
            />
          ))}
        </Columns>
      </View>
      <GreenButton bottom={bottom} icon={X} label="Close the menu" onPress={() => setIsOpen(false)} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  greenButton: {
    position: "absolute",
    right: spacing.gutter,
    alignItems: "center",
    justifyContent: "center",
    width: sizes.plusButton,
    height: sizes.plusButton,
    borderRadius: radii.pill,
    backgroundColor: colors.brightGreen,
    boxShadow: `0 6px 12px ${colors.nightGlow}`
  },
  tiles: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    padding: 8,
    borderRadius: radii.summary,
    backgroundColor: colors.tabBar
  },
  tile: { flexGrow: 1, minHeight: 54 }
});
