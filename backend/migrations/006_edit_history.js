export async function up(knex) {
  await knex.raw(`
    -- "at" is when the edit was made, "receivedAt" when it arrived. With no "userId", the server made it.
    create table activity_log (
      id bigint generated always as identity primary key,
      "orgId" uuid not null,
      collection text not null,
      "recordId" uuid,
      "ownerId" uuid,
      "userId" uuid,
      action text not null,
      applied boolean not null,
      changes jsonb not null,
      lost jsonb not null,
      at timestamptz not null,
      "receivedAt" timestamptz not null
    );
    create index on activity_log ("recordId", id);

    -- What a write came to, so that the same write sent again changes nothing and gets the same answer.
    create table edit_keys (
      "userId" uuid not null,
      key uuid not null,
      outcome jsonb not null,
      "createdAt" timestamptz not null,
      primary key ("userId", key)
    );
    create index on edit_keys ("createdAt");

    -- Records that left a user's phone, by deletion or a change of owner. These outlive the purge.
    create table removals (
      "recordId" uuid not null,
      collection text not null,
      "userId" uuid not null references users,
      "newOwnerId" uuid references users,
      seq bigint not null,
      primary key ("recordId", collection, "userId")
    );
    create index on removals ("userId", seq);
    create index on removals ("userId", seq) include ("newOwnerId") where "newOwnerId" is not null;

    -- Who has overseen whom, whether or not they still do.
    create table past_oversight (
      "leaderId" uuid not null references users,
      "userId" uuid not null references users,
      primary key ("leaderId", "userId")
    );

    -- For the list of deleted records, and the purge.
    create index deleted_tasks on tasks ("orgId", "deletedAt") where "deletedAt" is not null;
    create index deleted_goals on goals ("orgId", "deletedAt") where "deletedAt" is not null;
    create index deleted_pipeline_items on pipeline_items ("orgId", "deletedAt") where "deletedAt" is not null;
    create index deleted_production on production ("orgId", "deletedAt") where "deletedAt" is not null;
  `);
}

export async function down(knex) {
  await knex.raw("drop index deleted_tasks, deleted_goals, deleted_pipeline_items, deleted_production");
  await knex.raw("drop table past_oversight, removals, edit_keys, activity_log");
}
