-- The challenges to one question that staff decide together. A challenge that arrives after the
-- decision opens a new group.
create table challenge_groups (
  id uuid primary key default gen_random_uuid(),
  question_id uuid not null references questions,
  -- Null for a practice question.
  test_id uuid,
  opened_at timestamptz not null,
  status text not null default 'open' check (status in ('open', 'accepted', 'rejected')),
  decision_reason text,
  decided_by uuid references users,
  decided_at timestamptz,
  foreign key (test_id, question_id) references paper_questions (test_id, question_id)
    on delete cascade,
  check ((status = 'open') = (decided_at is null))
);
-- The question ID stands in for a null test_id, because nulls never conflict.
create unique index challenge_groups_open_key
  on challenge_groups (question_id, coalesce(test_id, question_id)) where status = 'open';
create index challenge_groups_test_index on challenge_groups (test_id, question_id);
create index challenge_groups_decided_by_index on challenge_groups (decided_by);

create table challenges (
  id uuid primary key default gen_random_uuid(),
  group_id uuid not null references challenge_groups on delete cascade,
  student_id uuid not null references users,
  reason text not null,
  created_at timestamptz not null,
  unique (student_id, group_id)
);
create index challenges_group_index on challenges (group_id, created_at, id);
