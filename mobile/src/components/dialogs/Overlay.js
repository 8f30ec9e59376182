import { use, useEffect, useEffectEvent, useId, useLayoutEffect } from "react";
import { Keyboard, Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { colors } from "../../constants/theme";
import { useDevice } from "../../hooks/useDevice";
import { OverlayContext } from "./OverlayHost";

const FADE_IN = FadeIn.duration(140);

// Dims the app and shows its children above it, for as long as it is mounted. A tap outside, Android's back button
// and VoiceOver's escape gesture call onClose. The children render in OverlayHost, outside their screen's contexts.
export default function Overlay({ onClose, children }) {
  const id = useId();
  const { backButton } = useDevice();
  const host = use(OverlayContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => host.hide(id);
  }, [host, id]);

  useLayoutEffect(() => {
    // An iPhone's number pad has no key that puts it away, so the first tap outside does only that.
    const onTapOutside = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

    host.show(
      id,
      <Animated.View entering={FADE_IN} onAccessibilityEscape={onClose} style={styles.scrim}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onTapOutside}
          style={StyleSheet.absoluteFill}
          testID="scrim"
        />
        {children}
      </Animated.View>
    );
  }, [host, id, onClose, children]);

  const onBack = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => backButton.subscribe(() => onBack()), [backButton]);

  return null;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim }
});
