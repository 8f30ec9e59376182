import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useSelector } from "react-redux";
import Card from "../../components/basics/Card";
import Chip from "../../components/basics/Chip";
import AnswerView from "../../components/feedback/AnswerView";
import PinnedBar from "../../components/layout/PinnedBar";
import ScrollPage from "../../components/layout/ScrollPage";
import SheetBody from "../../components/oneOnOne/SheetBody";
import OverseenPerson from "../../components/team/OverseenPerson";
import PersonLine from "../../components/team/PersonLine";
import { useIsNarrow } from "../../hooks/useIsNarrow";
import { useRefresh } from "../../hooks/useRefresh";
import { useServerAnswer } from "../../hooks/useServerAnswer";
import { selectOverseenAgents } from "../../store/accounts/memberSelectors";
import { shortDayText } from "../../utils/dateText";

function Sheet({ agent, onChooseAgent }) {
  const answer = useServerAnswer(`/users/${agent.id}/one-on-one`);
  const refresh = useRefresh(answer.refresh);
  const isNarrow = useIsNarrow();
  const agents = useSelector(selectOverseenAgents);
  const next = agents[(agents.indexOf(agent) + 1) % agents.length] ?? agent;

  // The name and "Next agent" stay in view, since a review ends at the foot of the sheet.
  return (
    <>
      <PinnedBar>
        <Card>
          <PersonLine
            detail={answer.data ? `Last week, to ${shortDayText(answer.data.to)}` : "Last week"}
            name={agent.name}
          >
            {next !== agent && (
              <Chip
                aria-label="Next agent"
                label={isNarrow ? "Next" : "Next agent"}
                onPress={() => onChooseAgent(next.id)}
                trailingIcon={ChevronRight}
              />
            )}
          </PersonLine>
        </Card>
      </PinnedBar>
      <ScrollPage key={agent.id} {...refresh}>
        <AnswerView answer={answer}>{() => <SheetBody agent={agent} answer={answer} />}</AnswerView>
      </ScrollPage>
    </>
  );
}

export default function OneOnOneScreen({ route, navigation }) {
  return (
    <OverseenPerson userId={route.params.userId}>
      {(agent) => <Sheet agent={agent} onChooseAgent={(userId) => navigation.setParams({ userId })} />}
    </OverseenPerson>
  );
}
