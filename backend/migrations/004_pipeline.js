export async function up(knex) {
  await knex.raw(`
    create table pipeline_items (
      id uuid primary key,
      "orgId" uuid not null references organizations,
      "ownerId" uuid not null references users,
      "createdBy" uuid not null references users,
      "prospectName" text not null,
      company text not null default '',
      phone text not null default '',
      email text not null default '',
      "productType" text not null default '',
      "expectedValue" bigint not null default 0,
      "stageId" uuid not null references stages,
      notes text not null default '',
      "searchText" text not null default '',
      "hasOthersProduction" boolean not null default false,
      "importId" uuid,
      "createdAt" timestamptz not null,
      "updatedAt" timestamptz not null,
      "deletedAt" timestamptz,
      "fieldTimes" jsonb not null default '{}',
      seq bigint not null
    );
    create index on pipeline_items ("ownerId", seq);

    -- "ownerId" owned the prospect at the time, and keeps the credit. "holderId" owns it now, and syncs its history.
    create table stage_changes (
      id uuid primary key,
      "orgId" uuid not null references organizations,
      "pipelineItemId" uuid not null references pipeline_items on delete cascade,
      "fromStageId" uuid references stages,
      "toStageId" uuid not null references stages,
      "byUserId" uuid not null references users,
      "ownerId" uuid not null references users,
      "holderId" uuid not null references users,
      at timestamptz not null,
      seq bigint not null
    );
    create index on stage_changes ("holderId", seq);
    create index on stage_changes ("pipelineItemId", at);

    create table production (
      id uuid primary key,
      "orgId" uuid not null references organizations,
      "ownerId" uuid not null references users,
      "createdBy" uuid not null references users,
      "pipelineItemId" uuid references pipeline_items,
      amount bigint not null check (amount >= 0),
      "productType" text not null default '',
      date date not null,
      "createdAt" timestamptz not null,
      "updatedAt" timestamptz not null,
      "deletedAt" timestamptz,
      "fieldTimes" jsonb not null default '{}',
      seq bigint not null
    );
    create index on production ("ownerId", seq);
    create index on production ("ownerId", date);
    create index on production ("pipelineItemId");
  `);
}

export async function down(knex) {
  await knex.raw("drop table production, stage_changes, pipeline_items");
}
