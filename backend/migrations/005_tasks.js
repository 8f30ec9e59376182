export async function up(knex) {
  await knex.raw(`
    create table tasks (
      id uuid primary key,
      "orgId" uuid not null references organizations,
      "ownerId" uuid not null references users,
      "createdBy" uuid not null references users,
      title text not null,
      notes text not null default '',
      "goalId" uuid references goals,
      "pipelineItemId" uuid references pipeline_items,
      "activityTypeId" uuid references activity_types,
      "dueAt" timestamptz,
      "durationMin" integer not null default 30,
      status text not null default 'open' check (status in ('open', 'done', 'cancelled')),
      "completedAt" timestamptz,
      "completedOn" date,
      outcome text check (outcome in ('booked', 'spoke', 'leftMessage', 'noAnswer')),
      "isTally" boolean not null default false,
      "calendarSync" boolean not null default false,
      "createdAt" timestamptz not null,
      "updatedAt" timestamptz not null,
      "deletedAt" timestamptz,
      "fieldTimes" jsonb not null default '{}',
      seq bigint not null
    );
    create index on tasks ("ownerId", seq) where "deletedAt" is null;
    -- The lists' orders, for one owner and for a whole firm. Undated tasks come last in both directions.
    create index on tasks ("ownerId", coalesce("dueAt", 'infinity'), id) where "deletedAt" is null;
    create index on tasks ("ownerId", coalesce("dueAt", '-infinity'), id) where "deletedAt" is null;
    create index on tasks ("orgId", coalesce("dueAt", 'infinity'), id) where "deletedAt" is null;
    create index on tasks ("orgId", coalesce("dueAt", '-infinity'), id) where "deletedAt" is null;
    create index on tasks ("orgId", status, coalesce("dueAt", 'infinity'), id)
      where status <> 'done' and "deletedAt" is null;
    create index on tasks ("ownerId") where status = 'open' and "deletedAt" is null;
    create index on tasks ("ownerId", "completedAt", id) where status = 'done' and "deletedAt" is null;
    create index on tasks ("orgId", "completedAt", id) where status = 'done' and "deletedAt" is null;
    -- Undated and cancelled tasks are too few to find by walking the indexes above.
    create index on tasks ("ownerId", id) where "dueAt" is null and not "isTally" and "deletedAt" is null;
    create index on tasks ("orgId", id) where "dueAt" is null and not "isTally" and "deletedAt" is null;
    create index on tasks ("orgId", coalesce("dueAt", '-infinity'), id)
      where status = 'cancelled' and "deletedAt" is null;
    -- Goal progress and reports.
    create index on tasks ("ownerId", "completedOn") include ("activityTypeId", outcome)
      where status = 'done' and "deletedAt" is null;
    create index on tasks ("goalId") where "goalId" is not null;
    create index on tasks ("pipelineItemId") where "pipelineItemId" is not null;
  `);
}

export async function down(knex) {
  await knex.raw("drop table tasks");
}
