import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import TabBar from "./TabBar";
import tabRoutes from "./routes/tabRoutes";

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

// The five tabs: the user's own, and again for an agent opened from Team.
export default function TabNavigator({ backBehavior }) {
  return (
    <Tab.Navigator backBehavior={backBehavior} screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {tabRoutes.map((route) => (
        <Tab.Screen key={route.name} {...route} />
      ))}
    </Tab.Navigator>
  );
}
