import { useSelector } from "react-redux";
import EntrySection from "../../components/admin/EntrySection";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import HeaderAction from "../../components/layout/HeaderAction";
import ScrollPage from "../../components/layout/ScrollPage";
import { STAGE_KIND_OPTIONS } from "../../constants/stageKinds";
import { useRefresh } from "../../hooks/useRefresh";
import { saveStage } from "../../store/accounts/adminThunks";
import { selectStages } from "../../store/records/organizationSelectors";

export default function StagesScreen({ navigation }) {
  const stages = useSelector(selectStages);
  const refresh = useRefresh();
  const onOpen = ({ id }) => navigation.navigate("StageEditor", { id });

  return (
    <ScrollPage {...refresh}>
      <HeaderAction label="Add" onPress={() => navigation.navigate("StageEditor", {})} />
      <ConnectionNotice />
      {STAGE_KIND_OPTIONS.map(({ value: kind, label }) => (
        <EntrySection
          key={kind}
          entries={stages.filter((stage) => stage.kind === kind && !stage.archived)}
          onOpen={onOpen}
          save={saveStage}
          title={`${label} stages`}
        />
      ))}
      <EntrySection entries={stages.filter((stage) => stage.archived)} onOpen={onOpen} title="Archived" />
    </ScrollPage>
  );
}
