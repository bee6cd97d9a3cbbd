create table series (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  stream text not null
);
create unique index series_name_key on series (lower(name));

create table tests (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  scope text not null check (scope in ('college', 'national')),
  author_id uuid not null references users,
  -- The author's campus. Null for head office.
  campus_id uuid references campuses,
  series_id uuid references series,
  start_at timestamptz not null,
  end_at timestamptz not null,
  duration_min integer not null,
  correct_marks numeric(8, 2) not null,
  wrong_marks numeric(8, 2) not null,
  solutions text not null check (solutions in ('afterClose', 'afterSubmit')),
  question_count integer not null,
  created_at timestamptz not null,
  -- Null for a draft. A published test is closed from end_at; no column records that.
  published_at timestamptz,
  -- Frozen at publishing.
  sections jsonb not null default '[]',
  -- 1 for the frozen key, plus 1 for each correction.
  key_revision integer not null default 1,
  -- Whether the job that opens its questions for practice has run.
  is_release_processed boolean not null default false,
  check (scope = 'national' or series_id is null),
  check (scope = 'college' or solutions = 'afterClose')
);
create index tests_author_index on tests (author_id);
create index tests_series_index on tests (series_id, start_at) where series_id is not null;
create index tests_end_index on tests (end_at);
create index tests_national_index on tests (end_at) where scope = 'national';
create index tests_corrected_index on tests (id, key_revision) where key_revision > 1;
create index tests_unreleased_index on tests (end_at)
  where published_at is not null and not is_release_processed;

create table test_batches (
  test_id uuid not null references tests on delete cascade,
  batch_id uuid not null references batches,
  primary key (test_id, batch_id)
);
create index test_batches_batch_index on test_batches (batch_id, test_id);

-- The bank questions that a test holds, whether it is a draft or published.
create table test_questions (
  test_id uuid not null references tests on delete cascade,
  question_id uuid not null references questions,
  question_index smallint not null,
  -- This test has released its solutions, and another test still keeps the question from practice.
  awaits_opening boolean not null default false,
  primary key (test_id, question_id)
);
create index test_questions_question_index on test_questions (question_id, test_id);

-- The frozen copy of a published test's questions. Rows never change.
create table paper_questions (
  test_id uuid not null references tests on delete cascade,
  question_index smallint not null,
  question_id uuid not null references questions,
  type text not null,
  option_count smallint not null,
  difficulty smallint not null,
  subject_id uuid not null references subjects,
  chapter_id uuid not null references chapters,
  topic_id uuid not null references topics,
  -- question_contents.fingerprint, which finds other authors' copies of the question.
  fingerprint text not null,
  answer jsonb not null,
  stem_document json not null,
  option_documents json not null,
  solution_document json not null,
  -- The stem, options and solution as their author typed them.
  source json not null,
  primary key (test_id, question_index),
  unique (test_id, question_id)
);
create index paper_questions_fingerprint_index on paper_questions (fingerprint);

-- The keyless paper that students receive, as gzipped JSON.
create table compressed_papers (
  test_id uuid primary key references tests on delete cascade,
  gzipped_json bytea not null
);

create table key_corrections (
  id uuid primary key default gen_random_uuid(),
  test_id uuid not null,
  question_id uuid not null,
  -- The tests.key_revision that this correction produced.
  key_revision integer not null,
  accepted jsonb not null,
  dropped boolean not null,
  reason text not null,
  author_id uuid not null references users,
  created_at timestamptz not null,
  unique (test_id, key_revision),
  foreign key (test_id, question_id) references paper_questions (test_id, question_id)
    on delete cascade
);
create index key_corrections_author_index on key_corrections (author_id);
