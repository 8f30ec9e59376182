import AgentViewScreen from "../../screens/team/AgentViewScreen";
import OneOnOneScreen from "../../screens/team/OneOnOneScreen";
import TeamScreen from "../../screens/team/TeamScreen";

export default [
  { name: "Team", component: TeamScreen, options: { title: "Team" } },
  { name: "AgentView", component: AgentViewScreen, options: { title: "Agent" } },
  { name: "OneOnOne", component: OneOnOneScreen, options: { title: "One-on-one" } }
];
