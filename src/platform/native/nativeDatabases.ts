import { mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import { joinPath } from '../joinPath';
import type { DatabaseService } from '../storageServices';
import { nativeFiles, PRIVATE_DIRECTORY } from './nativeFiles';

const DATABASE_DIRECTORY = `${PRIVATE_DIRECTORY}/databases`;

/** The main file moves last, so an interruption never leaves its log beside a new database. */
const DATABASE_FILE_SUFFIXES = ['-shm', '-wal', '-journal', ''];

export const nativeDatabases: DatabaseService = {
  async open(fileName) {
    await mkdir(DATABASE_DIRECTORY);
    const database = open({ name: fileName, location: DATABASE_DIRECTORY });
    return {
      execute: async (sql, parameters) => (await database.execute(sql, [...parameters])).rows,
      close: () => database.closeAsync(),
    };
  },

  async remove(fileName) {
    for (const name of await nativeFiles.listFileNames(DATABASE_DIRECTORY)) {
      if (name === fileName || name.startsWith(`${fileName}-`)) {
        await nativeFiles.remove(joinPath(DATABASE_DIRECTORY, name));
      }
    }
  },

  async setAside(fileName) {
    const sourcePath = joinPath(DATABASE_DIRECTORY, fileName);
    const destinationPath = `${sourcePath}-unreadable-${Date.now()}`;
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      if (await nativeFiles.exists(sourcePath + suffix)) {
        await moveFile(sourcePath + suffix, destinationPath + suffix);
      }
    }
  },
};
