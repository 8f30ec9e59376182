import HeaderTitle from "../../components/layout/HeaderTitle";
import AgentBar from "../../components/team/AgentBar";
import OverseenPerson from "../../components/team/OverseenPerson";
import { ViewedUserContext } from "../../hooks/useViewedUser";
import TabNavigator from "../../navigation/TabNavigator";

// Android's back button leaves for Team from any of the agent's tabs, as the header's arrow does.
export default function AgentViewScreen({ route }) {
  return (
    <OverseenPerson userId={route.params.userId}>
      {(agent) => (
        <ViewedUserContext key={agent.id} value={agent.id}>
          <HeaderTitle title={agent.name} />
          <AgentBar agent={agent} />
          <TabNavigator backBehavior="none" />
        </ViewedUserContext>
      )}
    </OverseenPerson>
  );
}
