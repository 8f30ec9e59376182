import { AccessibilityInfo } from "react-native";

export default {
  // Moves VoiceOver or TalkBack to a view, which it then reads out.
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus")
};
