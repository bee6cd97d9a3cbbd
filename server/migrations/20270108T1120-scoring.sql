-- One row per published test. Its lock also serialises the writers of the test's score_counts.
create table score_revisions (
  test_id uuid primary key references tests on delete cascade,
  -- Rises in every transaction that adds, changes or removes a score.
  revision bigint not null default 0,
  -- The revision that question_stats was computed from.
  stats_revision bigint not null default 0,
  -- Spaces out the recomputation of question_stats for large cohorts.
  stats_not_before timestamptz
);
create index score_revisions_stale_index on score_revisions (test_id)
  where stats_revision < revision;

-- Always agrees with attempts: both change in one transaction.
create table score_counts (
  test_id uuid not null,
  -- The ID of the test itself, a campus, a batch or a subject. For a subject, score and the sums
  -- are those of its section, over all attempts.
  group_id uuid not null,
  score numeric(8, 2) not null,
  attempt_count integer not null,
  -- Sums over the attempts with this score.
  correct_count bigint not null,
  wrong_count bigint not null,
  time_sec bigint not null,
  primary key (test_id, group_id, score)
) with (fillfactor = 70);

create table question_stats (
  test_id uuid not null references tests on delete cascade,
  -- The ID of the test itself, a campus or a batch.
  group_id uuid not null,
  attempt_count integer not null,
  -- One tally per question, in paper order.
  tallies json not null,
  -- Only in the row of the test itself.
  top_scorers json,
  primary key (test_id, group_id)
);

-- Every answer of a student, from tests and practice. Its order is (answered_at, id).
-- topic_id and question_id are not foreign keys: those rows are never deleted, and a nationwide
-- test inserts millions of rows here.
create table answer_history (
  id bigint generated always as identity primary key,
  answered_at timestamptz not null,
  -- From when the row counts in topic figures. Null for a dropped question, which never does.
  visible_at timestamptz,
  -- From when the row may be shown on its own, which tells whether that answer was right.
  solutions_at timestamptz not null,
  student_id uuid not null references users,
  topic_id uuid not null,
  question_id uuid not null,
  -- Null for practice.
  attempt_id uuid references attempts on delete cascade,
  time_sec integer not null,
  difficulty smallint not null,
  outcome text not null check (outcome in ('correct', 'wrong', 'blank')),
  marks_lost numeric(8, 2) not null default 0
);
create index answer_history_student_index on answer_history (student_id, topic_id, answered_at, id)
  include (visible_at, solutions_at, question_id, attempt_id, time_sec, difficulty, outcome, marks_lost);
create unique index answer_history_attempt_key on answer_history (attempt_id, question_id)
  where attempt_id is not null;
