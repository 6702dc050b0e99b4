import { files } from '../../../dev/testing/mockReactNativeFs';
import { nativeDatabases } from './nativeDatabases';
import { nativeFiles } from './nativeFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/testing/mockReactNativeFs'),
);
jest.mock('@op-engineering/op-sqlite', () => ({
  open: (options: object) => ({
    execute: async (sql: string, parameters: unknown[]) => ({
      rowsAffected: 0,
      rows: [{ ...options, sql, parameters }],
    }),
  }),
}));

const DIRECTORY = '/app/Library/Tillbook/databases';

async function createFiles(...names: string[]) {
  files.clear();
  for (const name of names) await nativeFiles.writeText(`${DIRECTORY}/${name}`, name);
}

test('a connection executes in the named file and resolves the rows', async () => {
  const connection = await nativeDatabases.open('a.db');
  expect(await connection.execute('select ?', [1])).toEqual([
    { name: 'a.db', location: DIRECTORY, sql: 'select ?', parameters: [1] },
  ]);
});

test('setAside keeps the database and its log under a new name', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(7);
  await createFiles('a.db', 'a.db-wal');
  await nativeDatabases.setAside('a.db');
  expect(await nativeFiles.listFileNames(DIRECTORY)).toEqual([
    'a.db-unreadable-7-wal',
    'a.db-unreadable-7',
  ]);
});

test('remove deletes every file of one shop and none of another', async () => {
  await createFiles('a.db', 'a.db-wal', 'a.db-unreadable-7', 'b.db');
  await nativeDatabases.remove('a.db');
  expect(await nativeFiles.listFileNames(DIRECTORY)).toEqual(['b.db']);
});
