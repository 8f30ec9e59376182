import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { Image, StyleSheet, Text, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ringLogo from "../../assets/splash.png";
import { colors, radii, spacing, surfaces, textStyles } from "../../constants/theme";
import Touchable from "../basics/Touchable";

// Enough to keep a field's error, and the button after the last field, above the keyboard.
const ROOM_UNDER_FIELD = 140;

// The frame of every signed-out screen. Its children are the form.
export default function NightPage({ title, message, onBack, children }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={[styles.disc, styles.upperDisc]} />
      <View style={[styles.disc, styles.lowerDisc]} />
      <KeyboardAwareScrollView
        bottomOffset={ROOM_UNDER_FIELD}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.wordmark}>
          {onBack && (
            <Touchable aria-label="Back to sign in" onPress={() => onBack()} style={[surfaces.iconTarget, styles.back]}>
              <ArrowLeft color={colors.onDark} size={24} />
            </Touchable>
          )}
          <Image source={ringLogo} style={styles.logo} />
          <Text allowFontScaling={false} style={styles.appName}>
            Fieldpace
          </Text>
        </View>
        <View style={styles.heading}>
          <Text role="heading" style={[textStyles.pageTitle, styles.title]}>
            {title}
          </Text>
          <Text style={[textStyles.body, styles.message]}>{message}</Text>
        </View>
        <View style={styles.form}>{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden", backgroundColor: colors.night },
  disc: { position: "absolute", width: 310, height: 310, borderRadius: radii.pill, backgroundColor: colors.nightGlow },
  upperDisc: { top: -130, left: -110 },
  lowerDisc: { right: -130, bottom: -110, opacity: 0.75 },
  back: { position: "absolute", left: 0 },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 20, padding: spacing.gutter },
  wordmark: { flexDirection: "row", alignSelf: "stretch", alignItems: "center", justifyContent: "center", gap: 2 },
  logo: { width: 54, height: 54 },
  appName: { fontSize: 30, fontWeight: "800", color: colors.onDark },
  heading: { gap: 6, maxWidth: 340 },
  title: { color: colors.onDark, textAlign: "center" },
  message: { color: colors.onNightMuted, textAlign: "center" },
  form: {
    gap: 12,
    width: "100%",
    maxWidth: 440,
    padding: 14,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.darkTileBorder,
    backgroundColor: colors.night
  }
});
