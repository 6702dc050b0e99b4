import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Gives a run its own ports, database and output directory, so that runs can overlap. */
export const PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0);

export const API_PORT = 18_000 + PORT_OFFSET;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const PREVIEW_PORT = 19_000 + PORT_OFFSET;
/** Setting `PREVIEW_URL` uses a built preview that is already being served. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;

/** The tests drop their database, so they take only the server from `DATABASE_URL`. */
export function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/tillbook_e2e_${PORT_OFFSET}`;
  return url.href;
}
