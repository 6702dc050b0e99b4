import { sql } from 'kysely';
import { incrementRows } from '../../database/bulkWrite';
import { isNotVoid, toSqlList } from '../../database/expressions';
import type { Database } from '../../database/openDatabase';
import { getStoredValueChange } from '../../domain/documentEffects';
import { MONEY_SCALE } from '../../domain/units';
import { mapWithSign, type DocumentChanges } from './documentChanges';

export function updateStoredValues(database: Database, changes: DocumentChanges): Promise<void> {
  const increments = mapWithSign(changes, (document, sign) => {
    const { memberId } = document;
    if (memberId === null) return [];
    return [{ memberId, storedValue: sign * getStoredValueChange(document), points: 0 }];
  });
  return incrementRows(database, 'memberBalances', ['memberId'], increments);
}

/** Each sale earns the whole currency units of its total less its returns. */
export async function updateMemberPoints(
  database: Database,
  memberIds: readonly string[],
): Promise<void> {
  if (memberIds.length === 0) return;
  await sql`
    UPDATE memberBalances SET points = (
      SELECT coalesce(sum(salePoints), 0) FROM (
        SELECT sum(iif(type = 'sale', total, -total)) / ${sql.lit(MONEY_SCALE)} AS salePoints
        FROM documents INDEXED BY documentsByMember
        WHERE memberId = memberBalances.memberId
          AND type IN ('sale', 'saleReturn') AND ${isNotVoid('documents.id')}
        GROUP BY iif(type = 'sale', id, coalesce(referenceDocumentId, id))
      )
    )
    WHERE memberId IN ${toSqlList(memberIds)}
  `.execute(database);
}
