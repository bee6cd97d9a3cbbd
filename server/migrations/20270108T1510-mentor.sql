-- One row per call to the model: a student's message and its reply. A retry replaces the row.
create table mentor_exchanges (
  id uuid primary key default gen_random_uuid(),
  student_id uuid not null references users,
  -- Made by the app, so it is unique only within one student's messages.
  message_id uuid not null,
  sequence_number bigint generated always as identity,
  sent_at timestamptz not null,
  -- A lease. Without a reply, the message has failed from this time on, even if its process died.
  pending_until timestamptz not null,
  replied_at timestamptz,
  text text not null,
  reply_text text not null default '',
  reply_document json not null default '[]',
  unique (student_id, message_id)
);
create index mentor_exchanges_history_index on mentor_exchanges (student_id, sent_at, sequence_number);
