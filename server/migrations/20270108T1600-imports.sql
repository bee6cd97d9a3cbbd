create table imports (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  kind text not null check (kind in ('users', 'questions')),
  status text not null check (status in ('preview', 'applying', 'done', 'failed', 'reissuing')),
  created_by uuid not null references users,
  created_at timestamptz not null,
  -- When its import_rows and issued_passwords are deleted. Null while it has none.
  expires_at timestamptz,
  row_count integer not null,
  -- The problems themselves quote the file, so they are sent to the uploader and never stored.
  problem_count integer not null,
  created_count integer not null default 0,
  progress_percent integer not null default 0,
  failure_message text
);
create index imports_creator_index on imports (created_by, sequence_number);
create index imports_running_index on imports (status) where status in ('applying', 'reissuing');
create index imports_expiry_index on imports (expires_at) where expires_at is not null;

-- The new rows of a previewed file, until it is applied or expires.
create table import_rows (
  import_id uuid not null references imports on delete cascade,
  row_number integer not null,
  -- A lower-case college ID, or a question's fingerprint.
  row_key text not null,
  input json not null,
  primary key (import_id, row_number)
);
create index import_rows_key_index on import_rows (row_key);

-- A row with its password hashed or its formulas typeset. Unlogged for the same reason as
-- issued_passwords. If a crash empties it, the job prepares the rows again.
create unlogged table prepared_import_rows (
  import_id uuid not null,
  row_number integer not null,
  input json not null,
  primary key (import_id, row_number),
  foreign key (import_id, row_number) references import_rows on delete cascade
);

create table imported_users (
  user_id uuid primary key references users,
  import_id uuid not null references imports on delete cascade,
  row_number integer not null,
  -- Differs from users.password_hash once the password has been changed or reset.
  issued_password_hash text not null
);
create index imported_users_import_index on imported_users (import_id, row_number);

-- Unlogged, so that readable passwords never reach the write-ahead log, its archives or a replica.
create unlogged table issued_passwords (
  user_id uuid primary key references imported_users on delete cascade,
  import_id uuid not null references imports on delete cascade,
  password text not null
);
create index issued_passwords_import_index on issued_passwords (import_id);
