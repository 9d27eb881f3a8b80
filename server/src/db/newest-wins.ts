import { sql, type Insertable } from 'kysely';
import type { Db } from './connection';
import type { Tables } from './tables';

const PRIMARY_KEYS = {
  plays: 'plays_pkey',
  skillTicks: 'skill_ticks_pkey',
  favourites: 'favourites_pkey',
  missingMaterials: 'missing_materials_pkey',
};

/** Stores the row unless a newer write holds its place. On a tie the later arrival wins. */
export async function writeIfNewest<Table extends keyof typeof PRIMARY_KEYS>(
  db: Db,
  table: Table,
  row: Insertable<Tables[Table]>,
) {
  const columns = Object.keys(row);
  await sql`
    insert into ${sql.table(table)} as held (${sql.join(columns.map(sql.ref))})
    values (${sql.join(Object.values(row))})
    on conflict on constraint ${sql.id(PRIMARY_KEYS[table])}
    do update set ${sql.join(columns.map((column) => sql`${sql.ref(column)} = ${sql.ref(`excluded.${column}`)}`))}
    where held.written_at <= excluded.written_at`.execute(db);
}
