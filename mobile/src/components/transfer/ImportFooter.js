import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../../constants/theme";
import { countText } from "../../utils/countText";
import Button from "../basics/Button";
import ProgressBar from "../basics/ProgressBar";
import Notice from "../feedback/Notice";

const PADDING = 10;

function Progress({ sentShare, count }) {
  const percent = Math.floor(sentShare * 100);
  const label = percent < 100 ? `Sending the file, ${percent}%` : `Saving ${countText(count, "prospect")}…`;

  return (
    <>
      <ProgressBar percent={percent} />
      <Button isBusy label={label} />
    </>
  );
}

function NextStep({ reading: { preview, isReading, error, retry }, sending: { send, sentShare, failure } }) {
  const count = preview.counts.imported;

  if (sentShare !== null) return <Progress count={count} sentShare={sentShare} />;
  if (isReading) return <Button isBusy label="Reading the file…" />;
  if (error) return <Notice actionLabel="Try again" message={error.message} onAction={retry} tone="danger" />;
  if (count === 0) return <Button disabled label="Nothing to import" />;
  return (
    <>
      {failure && <Notice message={failure} tone="danger" />}
      <Button label={`Import ${countText(count, "prospect")}`} onPress={send} />
    </>
  );
}

// The import starts only from a preview of the current choices, so what is saved is what was shown.
export default function ImportFooter({ reading, sending }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + PADDING }]}>
      <NextStep reading={reading} sending={sending} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: 8,
    paddingHorizontal: spacing.gutter,
    paddingTop: PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card
  }
});
