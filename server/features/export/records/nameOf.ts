import {sql} from 'kysely';

/** Of other people, an export holds only the name that the app shows. */
export const nameOf = (userIdColumn: string) =>
  sql<string | null>`(
    select display_name from users
    where users.id = ${sql.ref(userIdColumn)} and deleted_at is null
  )`;
