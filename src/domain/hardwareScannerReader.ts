/** Turns the successive contents of a text field that a hardware scanner types into barcodes. */
export interface HardwareScannerReader {
  /** Takes the field's text after a change, and returns the codes that a terminator has ended. */
  readChange(fieldText: string): string[];
  /** Ends the current code if it arrived in a burst, for scanners that send no terminator. */
  readPause(): string[];
  /** Ends the current code, on Enter or on the loss of focus that Tab causes. */
  endCode(): string[];
}

const TERMINATOR_PATTERN = /[\r\n\t]/;

/** Fewer characters before a pause mean that a person is typing, and will press Enter. */
const MIN_BURST_LENGTH = 4;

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
  let lengthAtLastPause = 0;

  function endCode(): string[] {
    const codes = listCodes([pendingCode]);
    pendingCode = '';
    lengthAtLastPause = 0;
    return codes;
  }

  return {
    endCode,
    readChange(fieldText) {
      const isContinued = fieldText !== previousText && fieldText.startsWith(previousText);
      const text = isContinued ? pendingCode + fieldText.slice(previousText.length) : fieldText;
      const segments = text.split(TERMINATOR_PATTERN);
      previousText = fieldText;
      pendingCode = segments.pop() ?? '';
      return listCodes(segments);
    },
    readPause() {
      const isBurst = lengthAtLastPause === 0 && pendingCode.length >= MIN_BURST_LENGTH;
      lengthAtLastPause = pendingCode.length;
      return isBurst ? endCode() : [];
    },
  };
}
