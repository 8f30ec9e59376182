import { isLeader } from "@fieldpace/rules/access";
import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { sizes, spacing, textStyles } from "../../constants/theme";
import { useViewedUser } from "../../hooks/useViewedUser";
import { selectUnreadCount } from "../../store/alerts/inboxSelectors";
import { selectMe } from "../../store/records/organizationSelectors";
import IconButton from "../basics/IconButton";
import { UnderPlusButtonContext } from "./pageEnd";

function TabHeader({ title }) {
  const navigation = useNavigation();
  const me = useSelector(selectMe);
  const unreadCount = useSelector(selectUnreadCount);

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate("Settings")} />
      </View>
      <Text adjustsFontSizeToFit numberOfLines={1} role="heading" style={[textStyles.pageTitle, styles.title]}>
        {title}
      </Text>
      <View style={[styles.side, styles.rightSide]}>
        {isLeader(me) && <IconButton icon={Users} label="Team" onPress={() => navigation.navigate("Team")} />}
        <IconButton
          hasMark={unreadCount > 0}
          icon={Bell}
          label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : "Inbox"}
          onPress={() => navigation.navigate("Inbox")}
        />
      </View>
    </View>
  );
}

// An agent's tabs, opened from Team, sit under that screen's own header.
export default function TabPage({ title, children }) {
  const { isReadOnly } = useViewedUser();

  return (
    <View style={styles.page}>
      {!isReadOnly && <TabHeader title={title} />}
      <UnderPlusButtonContext value={!isReadOnly}>{children}</UnderPlusButtonContext>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.gutter,
    paddingTop: 8,
    paddingBottom: 2
  },
  side: { flexDirection: "row", gap: 6, width: 2 * sizes.touchTarget + 6 },
  rightSide: { justifyContent: "flex-end" },
  title: { flex: 1, textAlign: "center" }
});
