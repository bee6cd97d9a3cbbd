create table practice_sessions (
  id uuid primary key default gen_random_uuid(),
  student_id uuid not null references users,
  mode text not null
    check (mode in ('standard', 'ncert', 'mhtcet', 'foundation', 'speed', 'mixed', 'mistakes')),
  chapter_id uuid references chapters,
  topic_id uuid references topics,
  -- Limits a 'mistakes' session to one question. Any ID is stored, and matches only an own mistake.
  question_id uuid,
  started_at timestamptz not null,
  -- Per question. Null unless mode is 'speed'.
  time_limit_sec integer,
  level smallint not null,
  correct_streak integer not null,
  wrong_streak integer not null,
  -- The question that awaits an answer, and its questions.edited_at when it was last sent.
  served_question_id uuid references questions,
  served_edited_at timestamptz,
  check ((mode = 'mistakes') = (chapter_id is null))
);
create index practice_sessions_student_index on practice_sessions (student_id, started_at);

-- Each row also has one in answer_history, which is what topic figures read.
create table practice_answers (
  session_id uuid not null references practice_sessions on delete cascade,
  question_id uuid not null references questions,
  -- question_contents.fingerprint at the time of the answer.
  fingerprint text not null,
  history_id bigint not null,
  value jsonb not null,
  time_sec integer not null,
  has_cleared_topic boolean not null,
  outcome text not null check (outcome in ('correct', 'wrong', 'timedOut', 'blank')),
  primary key (session_id, question_id)
);
create index practice_answers_question_index on practice_answers (question_id);

-- The review schedule. Every row can be rebuilt from answer_history.
create table mistakes (
  student_id uuid not null references users,
  question_id uuid not null references questions,
  due_date date not null,
  wrong_count integer not null,
  primary key (student_id, question_id)
);
create index mistakes_due_index on mistakes (student_id, due_date, question_id);
