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
  `);
}

export async function down(knex) {
  await knex.raw("drop table notifications, devices");
}
