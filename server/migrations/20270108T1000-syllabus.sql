create table subjects (
  id uuid primary key default gen_random_uuid(),
  name text not null unique,
  position integer not null
);

create table chapters (
  id uuid primary key default gen_random_uuid(),
  subject_id uuid not null references subjects,
  name text not null,
  position integer not null,
  class_level smallint not null,
  exam_units text[] not null default '{}',
  streams text[] not null,
  -- Identifies the record in content/ after a rename. Null for records that staff added.
  starter_key text unique
);
create unique index chapters_name_key on chapters (subject_id, lower(name));

create table topics (
  id uuid primary key default gen_random_uuid(),
  chapter_id uuid not null references chapters,
  name text not null,
  position integer not null,
  starter_key text unique,
  remedy text not null default '',
  remedy_document json not null default '[]'
);
create unique index topics_name_key on topics (chapter_id, lower(name));
