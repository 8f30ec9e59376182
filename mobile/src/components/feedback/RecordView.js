import CircleSlash from "lucide-react-native/icons/circle-slash";
import EmptyState from "./EmptyState";
import ErrorState from "./ErrorState";
import LoadingState from "./LoadingState";

// `lookup` comes from useRecord. `children` is a function of its record.
export default function RecordView({ lookup, noun, children }) {
  if (lookup.record) return children(lookup.record);
  if (lookup.isLoading) return <LoadingState />;
  if (lookup.error && lookup.error.status !== 404) return <ErrorState error={lookup.error} onRetry={lookup.refresh} />;

  return (
    <EmptyState
      icon={CircleSlash}
      message="It was deleted, or it belongs to someone else now."
      title={`This ${noun} is no longer available`}
      tone="neutral"
    />
  );
}
