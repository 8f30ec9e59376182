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
      "createdAt" timestamptz not null,
      "updatedAt" timestamptz not null,
      "deletedAt" timestamptz,
      "fieldTimes" jsonb not null default '{}',
      seq bigint not null
    );
    create index on goals ("ownerId", seq);
    create index on goals ("ownerId", "endDate");
  `);
}

export async function down(knex) {
  await knex.raw("drop table goals");
}
