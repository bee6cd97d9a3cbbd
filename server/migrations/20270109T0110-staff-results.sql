-- How many finished attempts gave each answer. Written together with question_stats.
create table answer_counts (
  test_id uuid not null references tests on delete cascade,
  question_index smallint not null,
  counts json not null,
  primary key (test_id, question_index)
);

-- Absent students are found by merging these two.
create index attempts_student_index on attempts (test_id, student_id);
create index users_active_student_index on users (id) include (campus_id, stream, created_at)
  where role = 'student' and active;

-- The members whom a batch's count of students leaves out.
create index users_staff_or_inactive_index on users (id) where role <> 'student' or not active;

-- With campus_id, a campus's rank list skips the other campuses without reading their rows.
drop index attempts_score_index;
create index attempts_score_index on attempts (test_id, score desc, id, campus_id)
  where score is not null;
