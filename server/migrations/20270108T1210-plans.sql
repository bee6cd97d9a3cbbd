create table plans (
  id uuid primary key default gen_random_uuid(),
  student_id uuid not null references users,
  kind text not null check (kind in ('revision', 'backlog')),
  target_date date,
  daily_hours numeric(4, 2) not null,
  created_at timestamptz not null,
  -- A replaced plan is kept, because the study rating of past days is computed from its tasks.
  replaced_at timestamptz
);
create index plans_student_index on plans (student_id);
create unique index plans_current_key on plans (student_id, kind) where replaced_at is null;

create table plan_tasks (
  id uuid primary key default gen_random_uuid(),
  plan_id uuid not null references plans on delete cascade,
  position integer not null,
  -- 1 on the day that the plan was created.
  day integer not null,
  due_date date not null,
  chapter_id uuid not null references chapters,
  -- The weak topic to practise, or null for the whole chapter.
  topic_id uuid references topics,
  activity text not null check (activity in ('notes', 'practice')),
  minutes integer not null,
  text text not null,
  done_at timestamptz,
  unique (plan_id, position)
);
