export async function up(knex) {
  await knex.raw(`
    -- The three counts are of the file's rows.
    create table imports (
      id uuid primary key,
      "orgId" uuid not null references organizations,
      "userId" uuid not null references users,
      "fileName" text not null,
      imported integer not null,
      duplicates integer not null,
      skipped integer not null,
      "createdAt" timestamptz not null,
      "undoneAt" timestamptz
    );
    create index on imports ("userId", "createdAt");
    create index pipeline_items_import on pipeline_items ("importId") where "importId" is not null;
  `);
}

export async function down(knex) {
  await knex.raw("drop index pipeline_items_import; drop table imports");
}
