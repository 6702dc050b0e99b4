import type { SqlConnection } from '../database/sqlConnection';

/** SQLite files, one per shop. Close a connection before removing or setting aside its file. */
export interface DatabaseService {
  /** Creates the file if it is missing. Sets no pragmas. */
  open(fileName: string): Promise<SqlConnection>;
  /** Deletes the file, its write-ahead log and any copies that were set aside. */
  remove(fileName: string): Promise<void>;
  /** Renames an unreadable file so that the next `open` starts empty and nothing is destroyed. */
  setAside(fileName: string): Promise<void>;
}

export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  getTokens(): Promise<AuthTokens | null>;
  setTokens(tokens: AuthTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

/** The storage interface of redux-persist. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
