export async function up(knex) {
  await knex.raw(`
    -- One row for each time that a user signed in. Deleting it ends its access and refresh tokens at once.
    create table sign_ins (
      id uuid primary key,
      "userId" uuid not null references users,
      "createdAt" timestamptz not null
    );
    create index on sign_ins ("userId");

    create table refresh_tokens (
      hash text primary key,
      "signInId" uuid not null references sign_ins on delete cascade,
      "parentHash" text,
      "expiresAt" timestamptz not null,
      "replacedAt" timestamptz
    );
    create index on refresh_tokens ("signInId", "expiresAt");
    create index on refresh_tokens ("signInId") where "replacedAt" is null;

    create table invites (
      id uuid not null,
      code text primary key,
      "orgId" uuid not null references organizations,
      role text not null check (role in ('agent', 'manager', 'admin')),
      "teamId" uuid references teams,
      "createdBy" uuid not null references users,
      "createdAt" timestamptz not null,
      "expiresAt" timestamptz not null,
      "revokedAt" timestamptz,
      "usedBy" uuid references users
    );
    create unique index on invites ("orgId", id);

    create table reset_codes (
      "userId" uuid primary key references users,
      hash text not null,
      "issuedBy" uuid references users,
      "expiresAt" timestamptz not null
    );

    -- The columns that rate-limiter-flexible expects.
    create table failed_attempts (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `);
}

export async function down(knex) {
  await knex.raw("drop table failed_attempts, reset_codes, invites, refresh_tokens, sign_ins");
}
