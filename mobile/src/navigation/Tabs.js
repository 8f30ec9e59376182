import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import SyncFrame from "../components/sync/SyncFrame";
import QuickMenu from "./QuickMenu";
import TabBar from "./TabBar";
import tabRoutes from "./routes/tabRoutes";

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export default function Tabs() {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <SyncFrame>
        <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
          {tabRoutes.map((route) => (
            <Tab.Screen key={route.name} {...route} />
          ))}
        </Tab.Navigator>
      </SyncFrame>
      <QuickMenu />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
});
