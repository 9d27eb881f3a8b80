import { sql } from 'kysely';
import type { Db } from '../db/connection';

export const setMissingMaterials = (db: Db, familyId: string, keys: string[], now: Date) =>
  sql`
    insert into missing_materials (user_id, material_key, missing, written_at)
    select ${familyId}, key, key = any(${keys}::text[]), ${now} from materials
    where key = any(${keys}::text[]) or key in (select material_key from missing_materials where user_id = ${familyId})
    order by key
    on conflict (user_id, material_key) do update set missing = excluded.missing, written_at = excluded.written_at
  `.execute(db);
