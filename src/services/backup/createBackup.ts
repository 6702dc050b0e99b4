import type { DocumentEvent, LedgerDocument } from '../../domain/documents';
import { runInTransaction, type Ledger } from '../ledger';
import { getShopSettings } from '../shop/shopSettings';
import { type BackupInput, requireOwner } from './backupAccess';
import type { BackupEntry, BackupManifest } from './backupEntries';
import { appendFrame, writeFileHeader } from './backupFrames';
import { type BackupMark, getOutboxSequence } from './backupStatus';
import { getFieldEditTimes } from './fieldEditTimes';
import { type MasterRow, readDocumentPage, readEventPage, readRecordPage } from './readLedgerPages';
import { MASTER_TABLE_NAMES } from './rowSchemas';

/** A picture takes about as long to write as this many rows. */
const IMAGE_PROGRESS_WEIGHT = 20;

async function countWorkUnits({ database }: Ledger): Promise<number> {
  let rowCount = 0;
  for (const table of [...MASTER_TABLE_NAMES, 'documentEvents', 'documents'] as const) {
    const query = database.selectFrom(table).select(({ fn }) => fn.countAll<number>().as('count'));
    rowCount += (await query.executeTakeFirstOrThrow()).count;
  }
  const { imageCount } = await database
    .selectFrom('products')
    .select(({ fn }) => fn.count<number>('imageFileName').as('imageCount'))
    .executeTakeFirstOrThrow();
  return rowCount + imageCount * IMAGE_PROGRESS_WEIGHT;
}

async function visitPages<Row>(
  readPage: (previousPage: readonly Row[]) => Promise<Row[]>,
  visitPage: (rows: Row[]) => Promise<void>,
): Promise<void> {
  for (let rows = await readPage([]); rows.length > 0; rows = await readPage(rows))
    await visitPage(rows);
}

/** Returns the number of entries written. */
async function writeEntries(transaction: Ledger, input: BackupInput): Promise<number> {
  const { files, shopId, onProgress } = input;
  const totalUnitCount = await countWorkUnits(transaction);
  let writtenUnitCount = 0;
  let entryCount = 0;

  async function writeEntry(entry: BackupEntry, attachment?: Uint8Array) {
    await appendFrame(input, entry, attachment);
    entryCount += 1;
    writtenUnitCount += entry.type === 'image' ? IMAGE_PROGRESS_WEIGHT : entry.rows.length;
    onProgress?.(writtenUnitCount / totalUnitCount);
  }

  async function writeImage(fileName: string) {
    const path = files.getImagePath(shopId, fileName);
    // A picture from another device may not have been downloaded yet.
    if (await files.exists(path))
      await writeEntry({ type: 'image', fileName }, await files.readBytes(path));
  }

  for (const table of MASTER_TABLE_NAMES) {
    await visitPages<MasterRow>(
      previousPage => readRecordPage(transaction, table, previousPage),
      async rows => {
        const editTimes = await getFieldEditTimes(transaction, table, rows);
        await writeEntry({ type: 'records', table, rows, editTimes });
        for (const row of rows) {
          if ('imageFileName' in row && row.imageFileName && !row.isDeleted)
            await writeImage(row.imageFileName);
        }
      },
    );
  }
  // With its void already stored, a restored document has no effect to apply and then reverse.
  await visitPages<DocumentEvent>(
    previousPage => readEventPage(transaction, previousPage),
    rows => writeEntry({ type: 'events', rows }),
  );
  await visitPages<LedgerDocument>(
    previousPage => readDocumentPage(transaction, previousPage),
    rows => writeEntry({ type: 'documents', rows }),
  );
  return entryCount;
}

/** Writes the books and pictures to `input.path`, one page at a time, as of one instant. */
export function createBackup(ledger: Ledger, input: BackupInput): Promise<BackupMark> {
  return runInTransaction(ledger, async transaction => {
    requireOwner(transaction);
    const manifest: BackupManifest = {
      type: 'manifest',
      shopId: input.shopId,
      shopName: (await getShopSettings(transaction)).name,
      createdAt: transaction.getCurrentTime(),
    };
    try {
      await writeFileHeader(input);
      await appendFrame(input, manifest);
      const entryCount = await writeEntries(transaction, input);
      await appendFrame(input, { type: 'end', entryCount });
    } catch (error) {
      await input.files.remove(input.path);
      throw error;
    }
    return { createdAt: manifest.createdAt, outboxSequence: await getOutboxSequence(transaction) };
  });
}
