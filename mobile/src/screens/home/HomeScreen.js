import { streakLength } from "@fieldpace/rules/goals/streak";
import { useSelector } from "react-redux";
import NotificationOffer from "../../components/alerts/NotificationOffer";
import AnswerView from "../../components/feedback/AnswerView";
import EmptySection from "../../components/feedback/EmptySection";
import LoadingState from "../../components/feedback/LoadingState";
import NoRunningGoals from "../../components/goals/NoRunningGoals";
import GoalRings from "../../components/home/GoalRings";
import InviteStep from "../../components/home/InviteStep";
import TeamGlance from "../../components/home/TeamGlance";
import TodayCard from "../../components/home/TodayCard";
import TodaysTasks from "../../components/home/TodaysTasks";
import { useTodaysTasks } from "../../components/home/useTodaysTasks";
import ScrollPage from "../../components/layout/ScrollPage";
import TabPage from "../../components/layout/TabPage";
import { useDayTotals } from "../../hooks/useDayTotals";
import { useRecordList } from "../../hooks/useRecordList";
import { useRefresh } from "../../hooks/useRefresh";
import { useViewedUser } from "../../hooks/useViewedUser";
import { selectToday } from "../../store/clock/clockSlice";
import { byUrgency, goalFilters } from "../../store/goals/shelves";
import { trackGoal } from "../../store/goals/trackGoal";
import { selectActivityTypes } from "../../store/records/organizationSelectors";

function Scoreboard({ goals, dayTotals, today }) {
  const { user, isReadOnly } = useViewedUser();
  const activityTypes = useSelector(selectActivityTypes);
  if (goals.isLoading) return <LoadingState />;

  const { workdays } = user;
  const streak = streakLength(dayTotals, today, workdays);
  const trackedGoals = [...goals.items]
    .sort(byUrgency)
    .map((goal) => trackGoal(goal, { dayTotals, activityTypes, today, workdays }));

  return (
    <>
      <TodayCard isReadOnly={isReadOnly} streak={streak} today={today} trackedGoals={trackedGoals} />
      {!isReadOnly && <TeamGlance />}
      {trackedGoals.length > 0 ? (
        <GoalRings isReadOnly={isReadOnly} trackedGoals={trackedGoals} />
      ) : (
        <EmptySection list={goals}>
          <NoRunningGoals icon={null} isReadOnly={isReadOnly} ownerId={user.id} />
        </EmptySection>
      )}
      {!isReadOnly && <InviteStep />}
    </>
  );
}

export default function HomeScreen() {
  const { user, isReadOnly } = useViewedUser();
  const totals = useDayTotals(user.id);
  const phonesToday = useSelector(selectToday);
  const goals = useRecordList("goals", { ownerId: user.id, ...goalFilters(totals.data?.today ?? phonesToday).running });
  const tasks = useTodaysTasks(user.id, phonesToday);
  const refresh = useRefresh(...[totals, goals, ...Object.values(tasks)].map((source) => source.refresh));

  return (
    <TabPage title="Today">
      <ScrollPage {...refresh}>
        <AnswerView answer={totals}>{(data) => <Scoreboard goals={goals} {...data} />}</AnswerView>
        <TodaysTasks {...tasks} isReadOnly={isReadOnly} />
        {!isReadOnly && <NotificationOffer />}
      </ScrollPage>
    </TabPage>
  );
}
