import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** A cache key that changes with `parameters` or any non-test source file in `directories`. */
export function hashSources(directories: readonly string[], parameters: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(parameters));
  for (const directory of directories.map(name => path.join(PROJECT_DIRECTORY, name))) {
    const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter(fileName => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
      .sort();
    for (const fileName of fileNames) hash.update(readFileSync(path.join(directory, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
}
