import { createContext, use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "../../constants/theme";

export const UnderPlusButtonContext = createContext(false);

// The room that a scrolling page leaves at its end: for the plus button in a tab, and for the home bar elsewhere.
export function usePageEndPadding() {
  const insets = useSafeAreaInsets();
  return spacing.gutter + (use(UnderPlusButtonContext) ? sizes.plusButton + spacing.gutter : insets.bottom);
}
