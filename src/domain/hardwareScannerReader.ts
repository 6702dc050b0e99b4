/** Turns the successive contents of a text field that a hardware scanner types into barcodes. */
export interface HardwareScannerReader {
  /** Takes the field's text after a change, and returns the codes that a terminator has ended. */
  readChange(fieldText: string): string[];
  /** Ends the current code: on Enter, on loss of focus (Tab), or when the keys have stopped. */
  endCode(): string[];
}

const TERMINATOR_PATTERN = /[\r\n\t]/;

function listCodes(segments: readonly string[]): string[] {
  return segments.map(segment => segment.trim()).filter(code => code !== '');
}

/**
 * React Native drops a `clear()` when newer keys have arrived, so the reader never assumes that
 * the field was cleared: text that extends the previous text continues it, and any other is new.
 */
export function createHardwareScannerReader(): HardwareScannerReader {
  let previousText = '';
  let pendingCode = '';

  return {
    readChange(fieldText) {
      const isContinued =
        fieldText.length > previousText.length && fieldText.startsWith(previousText);
      const text = isContinued ? pendingCode + fieldText.slice(previousText.length) : fieldText;
      const segments = text.split(TERMINATOR_PATTERN);
      previousText = fieldText;
      pendingCode = segments.pop() ?? '';
      return listCodes(segments);
    },
    endCode() {
      const codes = listCodes([pendingCode]);
      pendingCode = '';
      return codes;
    },
  };
}
