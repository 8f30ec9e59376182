// The organization's own tables, which every phone holds in full.
export const SHARED_COLLECTIONS = ["organizations", "users", "teams", "activityTypes", "stages"];

// A phone holds only its user's rows of these.
export const OWNED_COLLECTIONS = ["tasks", "goals", "pipelineItems", "stageChanges", "production", "notifications"];

export const EDITABLE_COLLECTIONS = ["tasks", "goals", "pipelineItems", "production"];

export const COLLECTION_PATHS = {
  tasks: "/tasks",
  goals: "/goals",
  pipelineItems: "/pipeline-items",
  stageChanges: "/stage-changes",
  production: "/production"
};
