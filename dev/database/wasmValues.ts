import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue } from '../../src/database/sqlConnection';

// These call SQLite's C functions directly. The package's object API spends about 3 µs on each
// value, which the phone's native binding does not, and would dominate every benchmark.

const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
const MAX_BYTES_PER_CODE_UNIT = 3;

export function bindParameters(
  { capi, wasm }: Sqlite3Static,
  statement: number,
  parameters: readonly SqlValue[],
): void {
  const { exports } = wasm;
  function bindValue(position: number, value: SqlValue): number {
    if (value === null) return exports.sqlite3_bind_null(statement, position);
    if (typeof value === 'number') {
      return Number.isSafeInteger(value)
        ? exports.sqlite3_bind_int64(statement, position, BigInt(value))
        : exports.sqlite3_bind_double(statement, position, value);
    }
    const capacity = value.length * MAX_BYTES_PER_CODE_UNIT + 1;
    const text = wasm.alloc(capacity);
    const { written } = encoder.encodeInto(value, wasm.heap8u().subarray(text, text + capacity));
    return exports.sqlite3_bind_text(statement, position, text, written, capi.SQLITE_WASM_DEALLOC);
  }

  parameters.forEach((value, index) => {
    const resultCode = bindValue(index + 1, value);
    if (resultCode !== 0) throw new Error(`Binding parameter ${index} failed with ${resultCode}`);
  });
}

/** The schema has no BLOB column, so every value is null, a number or text. */
export function readRow(
  { capi, wasm }: Sqlite3Static,
  statement: number,
  columnNames: readonly string[],
): SqlRow {
  const { exports } = wasm;
  function readValue(index: number): SqlValue {
    const type = exports.sqlite3_column_type(statement, index);
    if (type === capi.SQLITE_NULL) return null;
    if (type !== capi.SQLITE_TEXT) return exports.sqlite3_column_double(statement, index);
    const text = exports.sqlite3_column_text(statement, index) >>> 0;
    const byteCount = exports.sqlite3_column_bytes(statement, index);
    return decoder.decode(wasm.heap8u().subarray(text, text + byteCount));
  }

  const row: SqlRow = {};
  columnNames.forEach((name, index) => {
    row[name] = readValue(index);
  });
  return row;
}
