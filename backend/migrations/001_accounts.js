// Columns carry the API's field names, so that a field has one name from the table to the screen.
// "seq" is the value that the organization's sync counter had when the row last changed.
export async function up(knex) {
  await knex.raw(`
    create table organizations (
      id uuid primary key,
      name text not null,
      currency text not null,
      "weekStart" smallint not null default 1 check ("weekStart" between 0 and 6),
      "createdAt" timestamptz not null,
      seq bigint not null
    );

    create table sync_counters (
      "orgId" uuid primary key references organizations,
      value bigint not null default 0,
      epoch uuid not null default gen_random_uuid()
    );

    create table teams (
      id uuid primary key,
      "orgId" uuid not null references organizations,
      name text not null,
      "managerIds" uuid[] not null default '{}',
      seq bigint not null
    );
    create index on teams ("orgId", seq);

    create table users (
      id uuid primary key,
      "orgId" uuid not null references organizations,
      "teamId" uuid references teams,
      name text not null,
      email text not null unique,
      "passwordHash" text not null,
      role text not null check (role in ('agent', 'manager', 'admin')),
      active boolean not null default true,
      "timeZone" text not null,
      workdays smallint[] not null default '{1,2,3,4,5}',
      "mutedNotifications" text[] not null default '{}',
      seq bigint not null
    );
    create index on users ("orgId", seq);

    create table activity_types (
      id uuid primary key,
      "orgId" uuid not null references organizations,
      name text not null,
      "countsAsActivity" boolean not null default true,
      kind text check (kind in ('call', 'meeting', 'followUp', 'referral')),
      "order" integer not null,
      archived boolean not null default false,
      seq bigint not null
    );
    create index on activity_types ("orgId", seq);

    create table stages (
      id uuid primary key,
      "orgId" uuid not null references organizations,
      name text not null,
      "order" integer not null,
      kind text not null check (kind in ('open', 'won', 'lost')),
      archived boolean not null default false,
      seq bigint not null
    );
    create index on stages ("orgId", seq);
  `);
}

export async function down(knex) {
  await knex.raw("drop table stages, activity_types, users, teams, sync_counters, organizations");
}
