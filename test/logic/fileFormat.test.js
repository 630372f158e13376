import fs from 'node:fs';
import fc from 'fast-check';
import {
  parseOwnFile,
  parseUntrustedFile,
  serializeRecords,
} from '../../src/features/storage/fileFormat';
import { pickBackupFile } from '../../src/features/storage/pickBackupFile';
import backupWording from '../../src/features/translations/en/backup.json';

// Frozen: every later release must open this file. Never regenerate it.
const VERSION_1_FILE = fs.readFileSync('test/fixtures/version-1.json', 'utf8');
const RECORDS = JSON.parse(VERSION_1_FILE).records;

function createPickedFile(content, overrides) {
  const bytes = Buffer.from(content);
  return {
    sizeBytes: bytes.length,
    readPrefix: jest.fn(async byteCount => bytes.subarray(0, byteCount).toString()),
    readText: jest.fn(async () => bytes.toString()),
    releaseAccess: async () => {},
    ...overrides,
  };
}

const pickContent = content => pickBackupFile(async () => createPickedFile(content));

describe('the version 1 file', () => {
  test.each([parseOwnFile, parseUntrustedFile])('opens whole with %p', parseFile => {
    expect(parseFile(VERSION_1_FILE)).toEqual({ records: RECORDS });
  });

  test('is reproduced byte for byte', () => {
    expect(serializeRecords(RECORDS)).toBe(VERSION_1_FILE);
  });
});

describe('a picked file', () => {
  const indented = JSON.stringify(JSON.parse(VERSION_1_FILE), null, 2);

  test.each([
    ['a byte-order mark', `\ufeff${VERSION_1_FILE}`],
    ['a final newline', `${VERSION_1_FILE}\n`],
    ['indentation and unescaped characters', indented],
    ['CRLF line endings', `${indented}\n`.replaceAll('\n', '\r\n')],
    [
      'respelled numbers and slashes',
      VERSION_1_FILE.replace('2.5', '2.50').replace('Europe/', 'Europe\\/'),
    ],
  ])('with %s restores the same records', async (_description, content) => {
    expect(await pickContent(content)).toEqual({ records: RECORDS });
  });

  test.each([
    ['empty', ''],
    ['pdf', '%PDF-1.4\n'],
    ['csv', '\ufeffrecord_type,date_time,amount_mg\r\n'],
    ['unknownFormat', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
    ['unknownFormat', '{"name":"another app"}'],
    ['truncated', VERSION_1_FILE.slice(0, -1)],
    ['truncated', VERSION_1_FILE.slice(0, 12)],
    ['truncated', indented.slice(0, 900)],
    ['altered', VERSION_1_FILE.replace('2.5', '3.5')],
    ['altered', VERSION_1_FILE.replace('2.5,', '2.5')],
    ['newerVersion', VERSION_1_FILE.replace('"schemaVersion":1', '"schemaVersion":2')],
  ])('is refused as %s (case %#)', async (error, content) => {
    expect(await pickContent(content)).toEqual({ error });
  });

  test('of 51 MB is refused before it is read', async () => {
    const file = createPickedFile(VERSION_1_FILE, { sizeBytes: 51_000_000 });
    expect(await pickBackupFile(async () => file)).toEqual({ error: 'tooLarge' });
    expect([...file.readPrefix.mock.calls, ...file.readText.mock.calls]).toEqual([]);
  });

  test('that cannot be read is refused as unreadable', async () => {
    const file = createPickedFile(VERSION_1_FILE, {
      readText: () => Promise.reject(new TypeError('no code')),
    });
    expect(await pickBackupFile(async () => file)).toEqual({ error: 'unreadable' });
  });
});

describe('fuzzing', () => {
  const FUZZ_OPTIONS = { numRuns: 2000 };
  const offsetArbitrary = fc.noBias(fc.nat(VERSION_1_FILE.length - 1));

  function assertRecordsOrRefusal(text) {
    for (const result of [parseOwnFile(text), parseUntrustedFile(text)]) {
      expect([RECORDS, ...Object.keys(backupWording.errors)]).toContainEqual(
        result.records ?? result.error,
      );
    }
  }

  function listPaths(value) {
    const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
    return children.flatMap(([key, child]) => [
      [key],
      ...listPaths(child).map(path => [key, ...path]),
    ]);
  }

  function replaceAtPath(root, path, replacement) {
    const copy = JSON.parse(JSON.stringify(root));
    const parent = path.slice(0, -1).reduce((value, key) => value[key], copy);
    parent[path.at(-1)] = replacement;
    return copy;
  }

  test('a file cut at any length is refused as truncated', () => {
    for (let length = 1; length < VERSION_1_FILE.length; length += 1) {
      expect(parseOwnFile(VERSION_1_FILE.slice(0, length))).toEqual({ error: 'truncated' });
    }
  });

  test('a flipped bit gives the right records or a named refusal', () => {
    fc.assert(
      fc.property(offsetArbitrary, fc.nat(7), (offset, bitIndex) => {
        const bytes = Buffer.from(VERSION_1_FILE);
        // eslint-disable-next-line no-bitwise
        bytes[offset] ^= 1 << bitIndex;
        assertRecordsOrRefusal(bytes.toString('latin1'));
      }),
      FUZZ_OPTIONS,
    );
  });

  test('a reshaped file gives the right records or a named refusal', () => {
    const envelope = JSON.parse(VERSION_1_FILE);
    fc.assert(
      fc.property(
        fc.constantFrom(...listPaths(envelope)),
        fc.option(fc.jsonValue(), { nil: undefined }),
        (path, value) => {
          assertRecordsOrRefusal(JSON.stringify(replaceAtPath(envelope, path, value)));
        },
      ),
      FUZZ_OPTIONS,
    );
  });

  test('a valid checksum over an invalid field is refused', () => {
    const invalidValues = fc.constantFrom(undefined, -1, 0, 1001, 1.00001, {}, [[]], [null]);
    fc.assert(
      fc.property(fc.constantFrom(...listPaths(RECORDS)), invalidValues, (path, value) => {
        expect(parseUntrustedFile(serializeRecords(replaceAtPath(RECORDS, path, value)))).toEqual({
          error: 'invalidRecords',
        });
      }),
      FUZZ_OPTIONS,
    );
  });

  test.each([
    ['two active plans', 'plans.0.status', 'active'],
    ['a blank plan name', 'plans.0.name', ' '],
    ['a duplicate id', 'doses.1.id', RECORDS.doses[0].id],
    ['a dangling planId', 'doses.0.planId', 'missing'],
    ['an oral dose with a site', 'doses.0.route', 'oral'],
    ['a time with an offset', 'doses.0.takenAt', '2027-01-04T09:12:00+01:00'],
    ['a note of 501 characters', 'doses.0.notes', 'x'.repeat(501)],
    ['31 February', 'bodyDays.0.date', '2026-02-31'],
    ['two body days on one date', 'bodyDays.0.date', RECORDS.bodyDays[1].date],
    ['an empty body day', 'symptoms', []],
    ['a dangling bodyDayId', 'symptoms.0.bodyDayId', 'missing'],
    ['one symptom twice on a day', 'symptoms.1.name', RECORDS.symptoms[0].name.toUpperCase()],
    ['a reminder at 24:00', 'preferences.reminderTime', '24:00'],
  ])('a valid checksum over %s is refused', (_description, path, value) => {
    expect(
      parseUntrustedFile(serializeRecords(replaceAtPath(RECORDS, path.split('.'), value))),
    ).toEqual({ error: 'invalidRecords' });
  });
});
