import { SCHEMA_VERSION, type Records } from '../records/model';
import { validateRecords } from '../records/validateRecords';
import { computeChecksum } from './checksum';

export type FileError =
  | 'unreadable'
  | 'tooLarge'
  | 'empty'
  | 'pdf'
  | 'csv'
  | 'unknownFormat'
  | 'truncated'
  | 'altered'
  | 'invalidRecords'
  | 'newerVersion';

export type ParsedFile =
  { records: Records; error?: undefined } | { records?: undefined; error: FileError };

const FORMAT_NAME = 'daynotch';
const NON_ASCII = /[\u0080-\uffff]/g;

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

// ASCII-only output passes through btoa and atob, which avoids UTF-8 coding in JavaScript.
function toCanonicalJson(value: unknown): string {
  return JSON.stringify(value).replace(NON_ASCII, escapeCodeUnit);
}

function buildHeader(checksum: string): string {
  return `{"format":"${FORMAT_NAME}","schemaVersion":${SCHEMA_VERSION},"checksum":"${checksum}","records":`;
}

const HEADER_LENGTH = buildHeader('00000000').length;

/** Returns the text of a data file. It contains only ASCII characters. */
export function serializeRecords(records: Records): string {
  const payload = toCanonicalJson(records);
  return `${buildHeader(computeChecksum(payload))}${payload}}`;
}

/** Classifies a file by its first characters. Returns null if it may be a data file. */
export function detectForeignFormat(text: string): FileError | null {
  // `trimStart` also removes a byte-order mark.
  const prefix = text.trimStart().slice(0, 20);
  if (prefix.startsWith('{')) {
    return null;
  }
  if (prefix.startsWith('%PDF')) {
    return 'pdf';
  }
  if (prefix.includes('record_type')) {
    return 'csv';
  }
  return prefix === '' ? 'empty' : 'unknownFormat';
}

function classifyMalformedJson(text: string): FileError {
  if (!text.includes(`"${FORMAT_NAME}"`)) {
    return buildHeader('').startsWith(text) ? 'truncated' : 'unknownFormat';
  }
  // Three closing braces in a row occur only at the end of a complete file.
  return /}\s*}\s*}$/.test(text.slice(-64)) ? 'altered' : 'truncated';
}

/** Parses a file of unknown origin, checking its format, version, checksum and every record. */
export function parseUntrustedFile(fileText: string): ParsedFile {
  const text = fileText.trim();
  const foreignFormat = detectForeignFormat(text);
  if (foreignFormat) {
    return { error: foreignFormat };
  }

  let envelope: Record<string, unknown>;
  try {
    envelope = JSON.parse(text);
  } catch {
    return { error: classifyMalformedJson(text) };
  }

  const { format, schemaVersion, checksum, records: payload = null } = envelope;
  if (format !== FORMAT_NAME) {
    return { error: 'unknownFormat' };
  }
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
    return { error: 'newerVersion' };
  }
  const records = validateRecords(payload);
  // `records` has the keys in their written order again, in case an editor sorted them.
  const matchesChecksum = [payload, records].some(
    value => computeChecksum(toCanonicalJson(value)) === checksum,
  );
  if (schemaVersion !== SCHEMA_VERSION || !matchesChecksum) {
    return { error: 'altered' };
  }
  return records ? { records } : { error: 'invalidRecords' };
}

function getPayload(text: string): string {
  return text.slice(HEADER_LENGTH, -1);
}

/** True if `text` is exactly what `serializeRecords` wrote. It does not parse the records. */
export function isIntactFile(text: string): boolean {
  return text.endsWith('}') && text.startsWith(buildHeader(computeChecksum(getPayload(text))));
}

/**
 * Parses a file that this app wrote. If its bytes match the checksum, its records were
 * validated on entry and are not validated again.
 */
export function parseOwnFile(text: string): ParsedFile {
  return isIntactFile(text) ? { records: JSON.parse(getPayload(text)) } : parseUntrustedFile(text);
}
