import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

// Android's own effects follow the user's touch feedback setting, which the cross-platform calls ignore there.
export default Platform.select({
  ios: {
    tick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
  },
  android: {
    tick: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
    success: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press)
  }
});
