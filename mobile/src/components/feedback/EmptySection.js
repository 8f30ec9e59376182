import { Text } from "react-native";
import { textStyles } from "../../constants/theme";
import Card from "../basics/Card";
import LoadingState from "./LoadingState";
import Notice from "./Notice";

// Stands in a page's section whose list has no rows: it is loading, it failed, or there are truly none.
// Rows that are already at hand need no `list`.
export default function EmptySection({ list, message, children }) {
  if (list?.isLoading) return <LoadingState />;
  if (list?.error && !list.fetchedAt) {
    return <Notice actionLabel="Try again" message={list.error.message} onAction={list.refresh} tone="neutral" />;
  }
  return <Card>{children ?? <Text style={textStyles.secondary}>{message}</Text>}</Card>;
}
