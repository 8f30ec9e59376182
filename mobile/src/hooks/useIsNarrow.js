import { useWindowDimensions } from "react-native";

const ROOMY_WIDTH = 360;

// True on a small phone, and on any phone whose text is large enough to make it seem one.
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
