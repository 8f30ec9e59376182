import CircleSlash from "lucide-react-native/icons/circle-slash";
import { useState } from "react";
import EmptyState from "./EmptyState";
import ErrorState from "./ErrorState";
import LoadingState from "./LoadingState";

// `lookup` comes from useRecord. `children` is a function of its record.
// With `isForEditing` the record stays as it was first seen. A delete elsewhere then cannot take the form away with
// its typed text, and saving cannot undo a change that synced in meanwhile.
export default function RecordView({ lookup, noun, isForEditing, children }) {
  const [firstSeen, setFirstSeen] = useState(lookup.record);
  if (lookup.record && !firstSeen) setFirstSeen(lookup.record);

  const record = isForEditing ? firstSeen : lookup.record;
  if (record) return children(record);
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
