-- Derived from the attempts at a series' closed tests. A job rebuilds it when their scores change.
create table series_standings (
  series_id uuid not null references series on delete cascade,
  student_id uuid not null references users,
  test_count integer not null,
  mean_percentile numeric(10, 7) not null,
  -- Both are null for a student who sat fewer than half of the closed tests.
  rank integer,
  -- The row's number on the leaderboard, from 1. Unlike rank, it has no ties.
  position integer,
  primary key (student_id, series_id)
);
create index series_standings_position_index on series_standings (series_id, position);

-- What series_standings was computed from. Revisions only rise and a closed test is never deleted,
-- so any change of a score changes closed_test_count or revision_sum.
create table series_revisions (
  series_id uuid primary key references series on delete cascade,
  closed_test_count integer not null,
  -- The sum of score_revisions.revision over the closed tests.
  revision_sum bigint not null,
  ranked_count integer not null,
  -- Spaces out the rebuilds of a large series while late submits keep arriving.
  refresh_not_before timestamptz not null
);
