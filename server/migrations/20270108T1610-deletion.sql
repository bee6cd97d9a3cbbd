create table deletion_requests (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  user_id uuid not null references users,
  status text not null default 'pending' check (status in ('pending', 'done', 'denied')),
  requested_at timestamptz not null,
  decided_by uuid references users,
  decided_at timestamptz,
  denial_reason text,
  -- When the erasure runs again, for requests that were in flight at approval. Null afterwards.
  repeat_erasure_at timestamptz,
  check ((status = 'pending') = (decided_at is null))
);
create unique index deletion_requests_pending_key on deletion_requests (user_id)
  where status = 'pending';
create index deletion_requests_user_index on deletion_requests (user_id, sequence_number);
create index deletion_requests_status_index on deletion_requests (status, sequence_number);
create index deletion_requests_decider_index on deletion_requests (decided_by);
create index deletion_requests_repeat_index on deletion_requests (repeat_erasure_at)
  where repeat_erasure_at is not null;
