create table attempts (
  id uuid primary key default gen_random_uuid(),
  test_id uuid not null references tests,
  student_id uuid not null references users,
  -- The groups that the attempt is ranked in, as they were at its start.
  campus_id uuid not null references campuses,
  batch_ids uuid[] not null,
  started_at timestamptz not null,
  deadline timestamptz not null,
  -- When this student may see the solutions.
  solutions_at timestamptz not null,
  status text not null default 'inProgress'
    check (status in ('inProgress', 'submitted', 'autoSubmitted')),
  -- The submit's stamp, or the deadline.
  submitted_at timestamptz,
  -- When the first submit arrived. Null if the server auto-submitted and no phone has called since.
  submit_received_at timestamptz,
  -- The tests.key_revision that the scores below were computed with. 0 while in progress.
  key_revision integer not null default 0,
  -- The ranked score, without pending held answers.
  score numeric(8, 2),
  subject_scores jsonb not null default '[]',
  held_status text check (held_status in ('pending', 'accepted', 'declined')),
  held_count integer not null default 0,
  held_received_at timestamptz,
  -- Null unless held_status is 'pending'.
  score_with_held numeric(8, 2),
  is_late boolean not null generated always as (
    (held_status is not null or submit_received_at - deadline > interval '5 minutes') is true
  ) stored,
  -- answer_history has yet to follow the latest scoring.
  is_history_stale boolean not null default false,
  -- The mistakes table has yet to follow answer_history.
  are_mistakes_stale boolean not null default false,
  unique (student_id, test_id),
  check ((status = 'inProgress') = (score is null)),
  check ((status = 'inProgress') = (submitted_at is null))
);
create index attempts_key_revision_index on attempts (test_id, key_revision);
create index attempts_open_index on attempts (test_id, deadline) where status = 'inProgress';
create index attempts_score_index on attempts (test_id, score desc, id) where score is not null;
create index attempts_stale_history_index on attempts (test_id) where is_history_stale;
create index attempts_late_index on attempts (test_id) where is_late;

create table attempt_answers (
  attempt_id uuid not null references attempts on delete cascade,
  -- The stamp of value. The epoch until the first choice.
  changed_at timestamptz not null,
  time_sec integer not null,
  question_index smallint not null,
  marked boolean not null default false,
  marked_at timestamptz,
  first_chosen_at timestamptz,
  -- Set only if changed_at came from a fast clock: the latest real time of the change.
  changed_before timestamptz,
  value json,
  first_value json,
  visits integer[],
  primary key (attempt_id, question_index)
) with (fillfactor = 90);

-- Declined rows stay, so that a repeat of the same submit is not held again.
create table held_answers (
  attempt_id uuid not null references attempts on delete cascade,
  question_index smallint not null,
  answer jsonb not null,
  is_declined boolean not null default false,
  primary key (attempt_id, question_index)
);
