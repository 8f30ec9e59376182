import { RefreshControl } from "react-native";
import { colors } from "../../constants/theme";

export function pullToRefresh({ refreshing = false, onRefresh }) {
  if (!onRefresh) return undefined;
  return (
    <RefreshControl colors={[colors.accent]} onRefresh={onRefresh} refreshing={refreshing} tintColor={colors.accent} />
  );
}
