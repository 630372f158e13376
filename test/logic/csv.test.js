import fc from 'fast-check';
import Papa from 'papaparse';
import { buildCsv } from '../../src/features/export/buildCsv';
import { collectExportContent } from '../../src/features/export/exportContent';
import { RECORD_TYPES } from '../../src/features/records/model';
import { buildTimeline } from '../../src/features/records/timeline';
import { buildRecords, TODAY } from '../support/builders';

function exportCsv(recordFields, types = RECORD_TYPES) {
  const timeline = buildTimeline(buildRecords(recordFields));
  return buildCsv(collectExportContent(timeline, { start: '2026-01-01', end: TODAY }, types).days);
}

const parseRows = csv =>
  Papa.parse(csv, { header: true, delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data;

const MIXED_RECORDS = {
  doses: [{ site: 'thigh_l', notes: 'Said "fine", left' }],
  bodyDays: [
    { weightKg: 68.49244787, waistCm: 96.5, symptoms: { Nausea: 3, Tired: 1 } },
    { date: '2027-01-02', symptoms: { Dizzy: 2 } },
  ],
};

test('the file follows RFC 4180, oldest first, after a byte-order mark', () => {
  expect(exportCsv(MIXED_RECORDS)).toBe(
    '\ufeffrecord_type,date_time,amount_mg,route,site,weight_kg,waist_cm,symptom,severity,notes\r\n' +
      'symptom,2027-01-02,,,,,,Dizzy,2,\r\n' +
      'dose,2027-01-04T09:12:00+01:00,2.5,injection,thigh_l,,,,,"Said ""fine"", left"\r\n' +
      'body,2027-01-07,,,,68.492,96.5,,,\r\n' +
      'symptom,2027-01-07,,,,,,Nausea,3,\r\n' +
      'symptom,2027-01-07,,,,,,Tired,1,\r\n',
  );
});

test.each(RECORD_TYPES)('exporting only "%s" writes no other type', type => {
  const exportedTypes = parseRows(exportCsv(MIXED_RECORDS, [type])).map(row => row.record_type);
  expect(new Set(exportedTypes)).toEqual(new Set([type]));
});

test.each([
  ['America/St_Johns', '2027-01-04T04:42:00-03:30'],
  ['Asia/Kathmandu', '2027-01-04T13:57:00+05:45'],
  ['UTC', '2027-01-04T08:12:00+00:00'],
])('in %s a dose is dated %s', (zone, expected) => {
  setTimeZone(zone);
  expect(parseRows(exportCsv({ doses: [{}] }))[0].date_time).toBe(expected);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', '\rx'])(
  'the note %j gets a leading apostrophe',
  notes => {
    expect(parseRows(exportCsv({ doses: [{ notes }] }))[0].notes).toBe(`'${notes}`);
  },
);

test('a symptom name that looks like a formula gets a leading apostrophe', () => {
  expect(parseRows(exportCsv({ bodyDays: [{ symptoms: { '=A1': 1 } }] }))[0].symptom).toBe("'=A1");
});

test('an independent parser reads any note back exactly', () => {
  const unit = fc.constantFrom('a', ' ', ',', ';', '"', "'", '\r', '\n', '\r\n', 'é', '😀', '\\');
  fc.assert(
    fc.property(fc.string({ unit }), suffix => {
      const notes = `x${suffix}`;
      expect(parseRows(exportCsv({ doses: [{ notes }] }))).toMatchObject([{ notes }]);
    }),
    { numRuns: 500 },
  );
});
