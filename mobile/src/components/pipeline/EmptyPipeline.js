import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileUp from "lucide-react-native/icons/file-up";
import Funnel from "lucide-react-native/icons/funnel";
import SearchX from "lucide-react-native/icons/search-x";
import { StyleSheet } from "react-native";
import { useViewedUser } from "../../hooks/useViewedUser";
import Button from "../basics/Button";
import EmptyState from "../feedback/EmptyState";

const ALL_IS_WELL = { noNextStep: "Every open prospect has a next step", quiet: "Nobody has gone quiet" };

export default function EmptyPipeline({ filter: { ownerId, search, stageId, attention }, onClear }) {
  const navigation = useNavigation();
  const { user, isReadOnly } = useViewedUser();

  if (search || stageId) {
    return (
      <EmptyState
        actionLabel={search ? "Clear search" : "Clear filter"}
        icon={SearchX}
        message={search ? `No prospect here matches “${search}”.` : "No prospect fits this filter."}
        onAction={onClear}
        title="No matches"
        tone="neutral"
      />
    );
  }
  if (attention) {
    return (
      <EmptyState
        actionLabel="Clear filter"
        icon={CircleCheck}
        onAction={onClear}
        title={ALL_IS_WELL[attention]}
        tone="success"
      />
    );
  }
  if (isReadOnly)
    return <EmptyState icon={Funnel} message={`${user.name} has not added any.`} title="No prospects yet" />;

  return (
    <>
      <EmptyState
        actionLabel="Add a prospect"
        icon={Funnel}
        message="Follow each person from the first call to the sale. A name is enough to start."
        onAction={() => navigation.navigate("ProspectEditor", { defaults: { ownerId } })}
        title="No prospects yet"
      />
      <Button
        icon={FileUp}
        label="Import from a spreadsheet"
        onPress={() => navigation.navigate("ImportProspects")}
        style={styles.import}
        variant="link"
      />
    </>
  );
}

const styles = StyleSheet.create({
  import: { alignSelf: "center", marginTop: -20 }
});
