import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const TIME_TO_READ_MS = 3500;
const TIME_TO_ACT_MS = 6000;

export function showToast(message, { actionLabel, onAction, onUndo, isError } = {}) {
  Toast.show({
    type: "message",
    text1: message,
    visibilityTime: onAction || onUndo || isError ? TIME_TO_ACT_MS : TIME_TO_READ_MS,
    props: { actionLabel, onAction, onUndo, isError }
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showUndoToast(message, onUndo) {
  showToast(message, { onUndo });
}

export function showErrorToast(message) {
  showToast(message, { isError: true });
}
