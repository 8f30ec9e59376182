import { StyleSheet, Text, View } from "react-native";
import Touchable from "../components/basics/Touchable";
import { colors, sizes } from "../constants/theme";

function TabButton({ label, icon: Icon, isActive, onPress }) {
  const color = isActive ? colors.brightGreen : colors.tabIdle;

  return (
    <Touchable aria-selected={isActive} onPress={onPress} role="tab" style={styles.tab}>
      <Icon color={color} size={22} />
      <Text maxFontSizeMultiplier={1.3} numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

export default function TabBar({ state, descriptors, navigation, insets }) {
  function onPress(route) {
    // Lists listen for this, to scroll to their top when their own tab is pressed.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { height: sizes.tabBar + insets.bottom, paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          icon={descriptors[route.key].options.icon}
          isActive={index === state.index}
          label={route.name}
          onPress={() => onPress(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1, borderTopColor: colors.tabBarLine, backgroundColor: colors.tabBar },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2 },
  label: { fontSize: 11, fontWeight: "700" }
});
