export const TABLES = {
  organizations: "organizations",
  users: "users",
  teams: "teams",
  activityTypes: "activity_types",
  stages: "stages",
  tasks: "tasks",
  goals: "goals",
  pipelineItems: "pipeline_items",
  stageChanges: "stage_changes",
  production: "production",
  notifications: "notifications"
};

// For names from our own code, never from a request.
export function columnList(columns, prefix = "") {
  return columns.map((column) => `${prefix}"${column}"`).join(", ");
}
