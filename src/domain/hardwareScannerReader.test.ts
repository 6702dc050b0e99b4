import { createHardwareScannerReader } from './hardwareScannerReader';

describe('createHardwareScannerReader', () => {
  it('holds a code until it is ended', () => {
    const reader = createHardwareScannerReader();
    expect(reader.readChange('4006')).toEqual([]);
    expect(reader.readChange('40063813')).toEqual([]);
    expect(reader.endCode()).toEqual(['40063813']);
  });

  it.each([
    ['LF', '\n'],
    ['CR LF', '\r\n'],
    ['Tab', '\t'],
  ])('ends a code at a typed %s', (_name, terminator) => {
    const reader = createHardwareScannerReader();
    expect(reader.readChange(`111${terminator}222${terminator}`)).toEqual(['111', '222']);
  });

  it('ends a burst at a pause', () => {
    const reader = createHardwareScannerReader();
    reader.readChange('40063813');
    expect(reader.readPause()).toEqual(['40063813']);
  });

  it('keeps a code that a person types across pauses', () => {
    const reader = createHardwareScannerReader();
    reader.readChange('40');
    reader.readPause();
    reader.readChange('40063813');
    expect(reader.readPause()).toEqual([]);
  });

  it('returns nothing when a code is ended twice', () => {
    const reader = createHardwareScannerReader();
    reader.readChange('111');
    reader.endCode();
    expect(reader.endCode()).toEqual([]);
  });

  it('strips the consumed prefix when the field was not cleared', () => {
    const reader = createHardwareScannerReader();
    reader.readChange('111');
    reader.endCode();
    reader.readChange('111222');
    expect(reader.endCode()).toEqual(['222']);
  });

  it('reads the same code again after the field was cleared', () => {
    const reader = createHardwareScannerReader();
    reader.readChange('111');
    reader.endCode();
    reader.readChange('111');
    expect(reader.endCode()).toEqual(['111']);
  });
});
