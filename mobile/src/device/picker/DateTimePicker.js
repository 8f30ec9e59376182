import { Platform } from "react-native";
import AndroidPicker from "./AndroidPicker";
import IosPicker from "./IosPicker";

// Mount it under its field while open. It calls `onPick(date)` or `onDismiss()` once.
export default Platform.select({ ios: IosPicker, android: AndroidPicker });
