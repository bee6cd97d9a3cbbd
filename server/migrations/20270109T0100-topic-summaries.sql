-- Every row can be rebuilt from answer_history.
create table topic_summaries (
  student_id uuid not null references users,
  -- Not a foreign key, as in answer_history.
  topic_id uuid not null,
  -- The summary holds from computed_at until expires_at, unless the history changes.
  computed_at timestamptz not null,
  expires_at timestamptz,
  -- Null while none of the student's answers in the topic counts.
  summary json,
  primary key (student_id, topic_id)
);

-- Expired rows, which each student's next request computes.
insert into topic_summaries (student_id, topic_id, computed_at, expires_at)
select student_id, topic_id, 'epoch', 'epoch' from answer_history group by student_id, topic_id;

-- topic_summaries has yet to follow answer_history.
alter table attempts add column are_topics_stale boolean not null default false;

create index answer_history_question_index on answer_history (student_id, question_id);
