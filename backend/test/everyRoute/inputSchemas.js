import * as account from "@fieldpace/rules/validation/account";
import * as goal from "@fieldpace/rules/validation/goal";
import * as notifications from "@fieldpace/rules/validation/notifications";
import * as organization from "@fieldpace/rules/validation/organization";
import * as pipeline from "@fieldpace/rules/validation/pipeline";
import * as records from "@fieldpace/rules/validation/records";
import * as report from "@fieldpace/rules/validation/report";
import * as task from "@fieldpace/rules/validation/task";
import * as transfer from "@fieldpace/rules/validation/transfer";

const { id, updatedAt } = records.editEnvelope.shape;

function recordSchemas(path, listQuery, fields) {
  return {
    [`GET ${path}`]: listQuery,
    [`POST ${path}`]: fields.extend({ id, updatedAt }),
    [`PATCH ${path}/:id`]: fields.extend({ updatedAt }),
    [`DELETE ${path}/:id`]: records.editEnvelope,
    [`POST ${path}/:id/restore`]: records.editEnvelope
  };
}

function listSchemas(path, fields) {
  return { [`POST ${path}`]: fields.extend({ id }), [`PATCH ${path}/:id`]: fields };
}

const SCHEMAS = {
  "POST /auth/signup": account.foundingSchema.extend(account.joiningSchema.shape),
  "POST /auth/login": account.signInSchema,
  "POST /auth/reset-password": account.resetCodeSchema,
  "POST /auth/refresh": account.refreshSchema,
  "POST /auth/logout": account.refreshSchema,
  "PATCH /me": account.profileSchema,
  "POST /me/password": account.passwordChangeSchema,
  "GET /sync": records.syncQuery,
  "POST /devices": notifications.deviceSchema,
  "POST /notifications/read": notifications.readMarksSchema,

  ...recordSchemas("/tasks", task.taskListQuery, task.taskFields),
  ...recordSchemas("/goals", goal.goalListQuery, goal.goalFields),
  ...recordSchemas("/pipeline-items", pipeline.prospectListQuery, pipeline.prospectFields("USD")),
  ...recordSchemas("/production", pipeline.productionListQuery, pipeline.productionFields("USD")),
  "GET /stage-changes": pipeline.stageChangeListQuery,
  "GET /activity-log": records.activityLogQuery,
  "GET /deleted-records": records.deletedRecordsQuery,
  "GET /users/:id/day-totals": goal.dayTotalsQuery,
  "GET /reports": report.reportQuery,
  "GET /team-overview": report.teamOverviewQuery,
  "POST /users/:id/handover": records.handoverFields,
  "POST /imports/preview": transfer.importQuery,
  "POST /imports": transfer.importQuery,
  "GET /exports/:name": transfer.exportQuery,

  "PATCH /organization": organization.organizationSchema,
  "PATCH /users/:id": organization.membershipSchema,
  "POST /invites": organization.inviteSchema.extend({ id }),
  ...listSchemas("/teams", organization.teamSchema),
  ...listSchemas("/activity-types", organization.activityTypeSchema),
  ...listSchemas("/stages", organization.stageSchema)
};

// The fields that a route reads, each with its rule. Any other route is tried with those of a page.
export function fieldsOf(route) {
  return (SCHEMAS[route] ?? records.pageQuery).shape;
}
