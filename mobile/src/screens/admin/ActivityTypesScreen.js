import { useSelector } from "react-redux";
import EntrySection from "../../components/admin/EntrySection";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import HeaderAction from "../../components/layout/HeaderAction";
import ScrollPage from "../../components/layout/ScrollPage";
import { useRefresh } from "../../hooks/useRefresh";
import { saveActivityType } from "../../store/accounts/adminThunks";
import { selectActivityTypes } from "../../store/records/organizationSelectors";
import { dotted } from "../../utils/dotted";

const USES = { call: "used for logged calls", meeting: "used for booked meetings" };

function detailOf({ countsAsActivity, kind }) {
  return dotted(countsAsActivity ? "Counts as activity" : "Not counted as activity", USES[kind]);
}

export default function ActivityTypesScreen({ navigation }) {
  const types = useSelector(selectActivityTypes);
  const refresh = useRefresh();
  const onOpen = ({ id }) => navigation.navigate("ActivityTypeEditor", { id });

  return (
    <ScrollPage {...refresh}>
      <HeaderAction label="Add" onPress={() => navigation.navigate("ActivityTypeEditor", {})} />
      <ConnectionNotice />
      <EntrySection
        detailOf={detailOf}
        entries={types.filter((type) => !type.archived)}
        onOpen={onOpen}
        save={saveActivityType}
        title="In use"
      />
      <EntrySection entries={types.filter((type) => type.archived)} onOpen={onOpen} title="Archived" />
    </ScrollPage>
  );
}
