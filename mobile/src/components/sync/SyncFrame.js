import { useNavigation, useRoute } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { ActivityIndicator, StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, radii, sizes, spacing, tones } from "../../constants/theme";
import { selectIsStorageFailing, selectNotSaved, selectWaitingCount } from "../../store/edits/queueSlice";
import { selectIsOffline, selectIsSlow } from "../../store/sync/connectionSlice";
import { countText } from "../../utils/countText";
import Touchable from "../basics/Touchable";

const STORAGE_FAILED = "This phone could not store your last change. Free some space and try again.";

function Banner({ tone, icon: Icon, message, note, ...containerProps }) {
  const { text, fill, border } = tones[tone];
  const Container = containerProps.onPress ? Touchable : View;
  const height = containerProps.onPress && styles.pressable;

  return (
    <Container
      aria-live="polite"
      style={[styles.banner, height, { backgroundColor: fill, borderColor: border }]}
      {...containerProps}
    >
      <Icon color={text} size={16} />
      <Text maxFontSizeMultiplier={1.5} style={[styles.wording, styles.message, { color: text }]}>
        {message}
      </Text>
      {note ? (
        <Text maxFontSizeMultiplier={1.5} style={[styles.wording, { color: text }]}>
          {note}
        </Text>
      ) : null}
    </Container>
  );
}

function OfflineBanner() {
  const waitingCount = useSelector(selectWaitingCount);

  return (
    <Banner
      icon={CloudOff}
      message="Offline – changes will sync"
      note={waitingCount > 0 && `${waitingCount} waiting`}
      tone="warning"
    />
  );
}

function NotSavedBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const { length } = useSelector(selectNotSaved);
  if (length === 0 || route.name === "NotSaved") return null;

  return (
    <Banner
      icon={TriangleAlert}
      message={`Not saved: ${countText(length, "change")}`}
      note="Review"
      onPress={() => navigation.navigate("NotSaved")}
      tone="danger"
    />
  );
}

// Floats over the screen, since a banner that came and went with each slow call would move buttons under a thumb.
function SlowCallSpinner() {
  return (
    <View style={styles.spinner}>
      <ActivityIndicator color={colors.brightGreen} size="small" />
      <Text style={[styles.wording, styles.spinnerText]}>Syncing…</Text>
    </View>
  );
}

// Goes around every signed-in screen, to say how the user's edits are faring.
export default function SyncFrame({ children }) {
  const isOffline = useSelector(selectIsOffline);
  const isSlow = useSelector(selectIsSlow);
  const isStorageFailing = useSelector(selectIsStorageFailing);

  return (
    <View style={styles.fill}>
      {isOffline && <OfflineBanner />}
      {isStorageFailing && <Banner icon={TriangleAlert} message={STORAGE_FAILED} tone="danger" />}
      <NotSavedBanner />
      <View style={styles.fill}>
        {children}
        {isSlow && !isOffline && <SlowCallSpinner />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderBottomWidth: 1
  },
  pressable: { minHeight: sizes.touchTarget },
  wording: { fontSize: 13, fontWeight: "700" },
  message: { flex: 1 },
  spinner: {
    position: "absolute",
    top: 12,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.summary,
    pointerEvents: "none"
  },
  spinnerText: { color: colors.onDark }
});
