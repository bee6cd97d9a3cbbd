import { sql } from 'kysely';

/** A column of a query on `users`: the name if its owner chose to show it, otherwise null. */
export const PUBLIC_NAME = sql<string | null>`
  case when users.show_name_on_leaderboard and users.erased_at is null then users.name end
`.as('name');
