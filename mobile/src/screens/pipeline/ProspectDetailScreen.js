import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import SectionTitle from "../../components/basics/SectionTitle";
import RecordView from "../../components/feedback/RecordView";
import SavedCopyNote from "../../components/feedback/SavedCopyNote";
import HeaderAction from "../../components/layout/HeaderAction";
import ScrollPage from "../../components/layout/ScrollPage";
import ProspectHeadline from "../../components/prospect/ProspectHeadline";
import ProspectSales from "../../components/prospect/ProspectSales";
import ProspectTasks from "../../components/prospect/ProspectTasks";
import StageCard from "../../components/prospect/StageCard";
import StageHistory from "../../components/prospect/StageHistory";
import { useProspectRecords, useProspectSales, useStageHistory } from "../../components/prospect/useProspectRecords";
import NotesCard from "../../components/records/NotesCard";
import RecordActions from "../../components/records/RecordActions";
import RowGroup from "../../components/rows/RowGroup";
import ValueRow from "../../components/rows/ValueRow";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useRecord } from "../../hooks/useRecord";
import { useRefresh } from "../../hooks/useRefresh";
import { selectToday } from "../../store/clock/clockSlice";
import { prospectFacts, standingOf } from "../../store/pipeline/prospectSelectors";
import { selectStagesById, selectUsersById } from "../../store/records/organizationSelectors";

function AboutProspect({ prospect: { phone, email, notes, ownerId } }) {
  const owner = useSelector(selectUsersById)[ownerId];

  return (
    <>
      <RowGroup>
        {phone ? <ValueRow label="Phone" value={phone} /> : null}
        {email ? <ValueRow label="Email" value={email} /> : null}
        <ValueRow label="Owner" value={owner?.name} />
      </RowGroup>
      <NotesCard notes={notes} />
    </>
  );
}

function ProspectDetail({ prospect, lookup, isReadOnly }) {
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo("pipelineItems");
  const today = useSelector(selectToday);
  const stage = useSelector(selectStagesById)[prospect.stageId];
  const tasks = useProspectRecords("tasks", prospect);
  const sales = useProspectSales(prospect);
  const moves = useStageHistory(prospect);

  const isKnown = [tasks, sales, moves].every((list) => list.isRead);
  const ownersTasks = tasks.items.filter((task) => task.ownerId === prospect.ownerId);
  const facts = prospectFacts(prospect, { tasks: ownersTasks, moves: moves.items, sales: sales.items });

  const onDelete = () => deleteWithUndo([prospect], "Prospect deleted");

  return (
    <ScrollPage {...useRefresh(lookup.refresh, tasks.refresh, sales.refresh, moves.refresh)}>
      {!isReadOnly && (
        <HeaderAction label="Edit" onPress={() => navigation.navigate("ProspectEditor", { id: prospect.id })} />
      )}
      <SavedCopyNote source={lookup} />
      <ProspectHeadline
        isReadOnly={isReadOnly}
        prospect={prospect}
        stage={stage}
        standing={isKnown && standingOf(stage, facts, today)}
      />
      {stage && <StageCard isReadOnly={isReadOnly} prospect={prospect} sales={sales} stage={stage} />}
      <ProspectSales isReadOnly={isReadOnly} isWon={stage?.kind === "won"} list={sales} prospect={prospect} />
      <ProspectTasks isReadOnly={isReadOnly} list={tasks} prospect={prospect} />
      <SectionTitle title="Details" />
      <AboutProspect prospect={prospect} />
      <StageHistory list={moves} />
      <RecordActions collection="pipelineItems" id={prospect.id} onDelete={isReadOnly ? null : onDelete} />
    </ScrollPage>
  );
}

export default function ProspectDetailScreen({ route }) {
  const { id, isReadOnly } = route.params;
  const lookup = useRecord("pipelineItems", id);

  return (
    <RecordView lookup={lookup} noun="prospect">
      {(prospect) => <ProspectDetail isReadOnly={isReadOnly} lookup={lookup} prospect={prospect} />}
    </RecordView>
  );
}
