create extension if not exists pg_trgm;

-- Outlines that typeset documents refer to. The ID is a hash of the path, so rows never change.
create table glyphs (
  id text collate "C" primary key,
  path text not null
);

create table figures (
  id uuid primary key default gen_random_uuid(),
  -- SHA-256 of the uploaded bytes, so that a repeated upload is stored once.
  source_hash text not null unique,
  width integer not null,
  height integer not null
);

-- Only what practice and the bank filter on. The text is in question_contents.
create table questions (
  id uuid primary key default gen_random_uuid(),
  topic_id uuid not null references topics,
  -- Both are null for starter content. campus_id alone is null for head office's questions.
  author_id uuid references users,
  campus_id uuid references campuses,
  created_at timestamptz not null,
  -- Null until a member of staff edits the question.
  edited_at timestamptz,
  -- The edited_at up to which earlier practice answers have been regraded.
  regraded_edited_at timestamptz,
  sequence_number bigint generated always as identity unique,
  difficulty smallint not null check (difficulty between 1 and 5),
  open_for_practice boolean not null default false,
  -- Set by a key correction and cleared by an edit.
  needs_edit boolean not null default false,
  has_solution boolean not null,
  type text not null check (type in ('single', 'multi', 'numeric')),
  mode text not null check (mode in ('standard', 'ncert', 'mhtcet', 'foundation'))
);
create index questions_topic_index on questions (topic_id);
create index questions_author_index on questions (author_id);
create index questions_regrade_index on questions (id)
  where edited_at is distinct from regraded_edited_at;
create index questions_practice_index on questions (topic_id, mode, difficulty) include (id)
  where open_for_practice and has_solution and not needs_edit;

-- Documents are json, not jsonb: they are only read whole, and json stores them in half the space.
create table question_contents (
  question_id uuid primary key references questions on delete cascade,
  starter_key text unique,
  -- A hash of the type, stem and options, which copies of a question share.
  fingerprint text not null,
  answer jsonb not null,
  -- The stem and options in lower case.
  search_text text not null,
  stem text not null,
  options text[] not null,
  solution text not null,
  stem_document json not null,
  option_documents json not null,
  solution_document json not null
);
create index question_contents_fingerprint_index on question_contents (fingerprint)
  include (question_id);
create index question_contents_search_index on question_contents using gin (search_text gin_trgm_ops);
