import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import SyncFrame from "../components/sync/SyncFrame";
import QuickMenu from "./QuickMenu";
import TabNavigator from "./TabNavigator";

export default function Tabs() {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <SyncFrame>
        <TabNavigator />
      </SyncFrame>
      <QuickMenu />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
});
