create table formulas (
  id uuid primary key default gen_random_uuid(),
  chapter_id uuid not null references chapters,
  sequence_number bigint generated always as identity,
  model_written boolean not null,
  name text not null,
  expression text not null,
  note text not null,
  -- Without apostrophes, which keyboards spell in two ways and students leave out.
  search_text text generated always as (translate(lower(name || ' ' || note), '''’', '')) stored,
  expression_document json not null,
  note_document json not null
);
create index formulas_chapter_index on formulas (chapter_id, sequence_number);

create table materials (
  id uuid primary key default gen_random_uuid(),
  chapter_id uuid not null references chapters,
  sequence_number bigint generated always as identity,
  -- Null for a starter note that no admin has saved.
  uploaded_by uuid references users,
  revision integer not null default 1,
  kind text not null check (kind in ('note', 'pdf')),
  title text not null,
  size_bytes integer check ((size_bytes is not null) = (kind = 'pdf')),
  -- Both are empty for a PDF, whose content is in the file store.
  body text not null default '',
  document json not null default '[]'
);
create index materials_chapter_index on materials (chapter_id, sequence_number);
create index materials_uploader_index on materials (uploaded_by);

-- Every starter formula and note ever loaded. A key outlives its record, so a removal is final.
create table loaded_starter_keys (starter_key text primary key);
