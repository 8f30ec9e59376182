export async function up(knex) {
  await knex.raw(`
    create index tasks_that_fall_due on tasks ("ownerId", "dueAt") include (status)
      where "dueAt" is not null and status <> 'cancelled' and not "isTally" and "deletedAt" is null;
    create index tasks_given_by_others on tasks ("ownerId") where "createdBy" <> "ownerId";
    create index stage_changes_by_credit on stage_changes ("ownerId", at) include ("pipelineItemId");
  `);
}

export async function down(knex) {
  await knex.raw("drop index tasks_that_fall_due, tasks_given_by_others, stage_changes_by_credit");
}
