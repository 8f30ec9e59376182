import { canEditGoal } from "@fieldpace/rules/access";
import { useSelector } from "react-redux";
import SectionTitle from "../../components/basics/SectionTitle";
import AnswerView from "../../components/feedback/AnswerView";
import RecordView from "../../components/feedback/RecordView";
import GoalActions from "../../components/goals/detail/GoalActions";
import GoalFacts from "../../components/goals/detail/GoalFacts";
import GoalPaceCard from "../../components/goals/detail/GoalPaceCard";
import GoalSummary from "../../components/goals/detail/GoalSummary";
import LinkedTasks from "../../components/goals/detail/LinkedTasks";
import HeaderAction from "../../components/layout/HeaderAction";
import HeaderTitle from "../../components/layout/HeaderTitle";
import ScrollPage from "../../components/layout/ScrollPage";
import { useDayTotals } from "../../hooks/useDayTotals";
import { useRecord } from "../../hooks/useRecord";
import { useRefresh } from "../../hooks/useRefresh";
import { selectViewer } from "../../store/records/organizationSelectors";

export default function GoalDetailScreen({ navigation, route }) {
  const { id, isReadOnly } = route.params;
  const viewer = useSelector(selectViewer);
  const lookup = useRecord("goals", id);
  const totals = useDayTotals(lookup.record?.ownerId);
  const canEdit = !isReadOnly && lookup.record !== null && canEditGoal(viewer, lookup.record);

  return (
    <ScrollPage {...useRefresh(lookup.refresh, totals.refresh)}>
      <RecordView lookup={lookup} noun="goal">
        {(goal) => (
          <>
            <HeaderTitle title={goal.title} />
            {canEdit && <HeaderAction label="Edit" onPress={() => navigation.navigate("GoalEditor", { id })} />}
            <GoalSummary goal={goal} />
            <AnswerView answer={totals}>{(data) => <GoalPaceCard goal={goal} {...data} />}</AnswerView>
            <LinkedTasks goal={goal} isReadOnly={isReadOnly} />
            <SectionTitle title="Details" />
            <GoalFacts goal={goal} isReadOnly={isReadOnly} />
            <GoalActions canEdit={canEdit} goal={goal} />
          </>
        )}
      </RecordView>
    </ScrollPage>
  );
}
