import { getFocusedRouteNameFromRoute, useNavigationState } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import SyncFrame from "../components/sync/SyncFrame";
import QuickMenu from "./QuickMenu";
import TabNavigator from "./TabNavigator";
import { useRestartInNewZone } from "./useRestartInNewZone";

export default function Tabs() {
  const insets = useSafeAreaInsets();
  useRestartInNewZone();
  // A report is only read, and the plus would cover its column of figures.
  const isOnReports = useNavigationState(({ routes }) => getFocusedRouteNameFromRoute(routes[0]) === "Reports");

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <SyncFrame>
        <TabNavigator />
      </SyncFrame>
      {!isOnReports && <QuickMenu />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
});
