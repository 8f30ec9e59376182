import { tapping } from "../steps.js";

export default [
  { name: "home", as: "agent" },
  { name: "pipeline", as: "agent", show: tapping("Pipeline") },
  { name: "reports", as: "manager", show: tapping("Reports") },
  { name: "team", as: "manager", show: tapping("Team") }
];
