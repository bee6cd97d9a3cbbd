create extension if not exists pg_trgm;

create table campuses (
  id uuid primary key default gen_random_uuid(),
  name text not null
);
create unique index campuses_name_key on campuses (lower(name));

create table batches (
  id uuid primary key default gen_random_uuid(),
  campus_id uuid not null references campuses,
  name text not null,
  stream text not null,
  year integer not null
);
create unique index batches_name_key on batches (campus_id, lower(name));

create table users (
  id uuid primary key default gen_random_uuid(),
  -- college_id and name are empty once erased_at is set.
  college_id text not null,
  name text not null,
  role text not null check (role in ('student', 'teacher', 'admin')),
  stream text,
  campus_id uuid references campuses,
  head_office boolean not null default false,
  active boolean not null default true,
  password_hash text not null,
  has_issued_password boolean not null default true,
  show_name_on_leaderboard boolean not null default false,
  created_at timestamptz not null,
  erased_at timestamptz,
  -- Searched, and the sort key of the user list.
  search_text text not null generated always as (lower(name || ' ' || college_id)) stored,
  check (head_office = (campus_id is null)),
  check (role = 'admin' or not head_office),
  check (erased_at is null or not active)
);
create unique index users_college_id_key on users (lower(college_id)) where erased_at is null;
create index users_campus_index on users (campus_id, role);
create index users_search_index on users using gin (search_text gin_trgm_ops);
create index users_order_index on users (search_text collate "C") where erased_at is null;

create table batch_members (
  user_id uuid not null references users,
  batch_id uuid not null references batches,
  primary key (user_id, batch_id)
);
create index batch_members_batch_index on batch_members (batch_id, user_id);

create table sessions (
  token_hash text collate "C" primary key,
  user_id uuid not null references users,
  last_used_at timestamptz not null
);
create index sessions_user_index on sessions (user_id);

create table known_devices (
  user_id uuid not null references users,
  device_hash text not null,
  primary key (user_id, device_hash)
);

create table login_failures (
  -- IDs that belong to nobody are counted too, so throttling reveals no account. They are hashed
  -- because they include erased users' IDs, and passwords typed into the wrong field.
  college_id_hash text not null,
  -- Empty for all devices that have never signed in with this ID.
  device_hash text not null,
  failure_count integer not null,
  last_failed_at timestamptz not null,
  primary key (college_id_hash, device_hash)
);
