export async function up(knex) {
  await knex.raw(`
    create table goals (
      id uuid primary key,
      "orgId" uuid not null references organizations,
      "ownerId" uuid not null references users,
      "createdBy" uuid not null references users,
      title text not null,
      metric text not null check (metric in ('activityCount', 'productionAmount', 'productionCount')),
      "activityTypeId" uuid references activity_types,
      target bigint not null check (target >= 1),
      "startDate" date not null,
      "endDate" date not null check ("endDate" >= "startDate"),
      status text not null default 'active' check (status in ('active', 'achieved', 'missed', 'archived')),
      repeat text check (repeat in ('week', 'month', 'quarter')),
      "seriesId" uuid,
      "isException" boolean not null default false,
      "createdAt" timestamptz not null,
      "updatedAt" timestamptz not null,
      "deletedAt" timestamptz,
      "fieldTimes" jsonb not null default '{}',
      seq bigint not null
    );
    create index on goals ("ownerId", seq);
    create index on goals ("ownerId", "endDate");
    create index on goals ("endDate") where status = 'active' and "deletedAt" is null;
    create index on goals ("seriesId") where "seriesId" is not null;

    -- What each new period of a repeating goal is made from; stopping the series deletes the row. The dates are those
    -- of the latest period made. They outlive that goal, so a period that was deleted is never made again.
    create table goal_series (
      id uuid primary key,
      "orgId" uuid not null references organizations,
      "ownerId" uuid not null references users,
      "createdBy" uuid not null references users,
      title text not null,
      metric text not null,
      "activityTypeId" uuid references activity_types,
      target bigint not null,
      repeat text not null,
      "startDate" date not null,
      "endDate" date not null
    );
  `);
}

export async function down(knex) {
  await knex.raw("drop table goal_series, goals");
}
