export async function up(knex) {
  await knex.raw(`
    create table devices (
      "pushToken" text primary key,
      "userId" uuid not null references users,
      platform text not null check (platform in ('ios', 'android'))
    );
    create index on devices ("userId");

    create table notifications (
      id uuid primary key,
      "orgId" uuid not null references organizations,
      "ownerId" uuid not null references users,
      kind text check (kind in ('assigned', 'achieved', 'reminder', 'summary')),
      title text not null,
      body text not null,
      "recordId" uuid,
      "createdAt" timestamptz not null,
      "readAt" timestamptz,
      seq bigint not null
    );
    create index on notifications ("ownerId", seq);
    create index on notifications ("createdAt");

    -- Each reason to notify that has been acted on, such as one agent's summary for one day.
    create table notified_occasions (
      occasion text primary key,
      "forgetAt" timestamptz
    );

    -- With undated tasks in it too, PostgreSQL would read all of this index to list one page of open tasks.
    create index tasks_to_remind on tasks ("dueAt") where "dueAt" is not null and status = 'open' and "deletedAt" is null;
  `);
}

export async function down(knex) {
  await knex.raw("drop index tasks_to_remind; drop table notified_occasions, notifications, devices");
}
