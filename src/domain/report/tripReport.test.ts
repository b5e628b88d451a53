import { buildFollowUp, buildShow, buildVisit } from '../../../test/factories/entities';
import { buildTripReport, countReportTotals } from './tripReport';

const show = buildShow({ startDate: '2027-03-16', endDate: '2027-03-18' });

function buildRecord(visitFields, followUps = []) {
  return {
    visit: buildVisit({ status: 'finished', ...visitFields }),
    exhibitor: null,
    clips: [],
    photos: [],
    followUps,
  };
}

test('merges repeat visits to one exhibitor', () => {
  const records = ['a', 'b', 'a'].map((exhibitorId) => buildRecord({ exhibitorId }));

  const { companies } = buildTripReport(show, records);

  expect(companies.map((company) => [company.id, company.records.length])).toEqual([
    ['a', 2],
    ['b', 1],
  ]);
});

test('keeps visits without an exhibitor separate', () => {
  const records = [buildRecord({ exhibitorId: null }), buildRecord({ exhibitorId: null })];

  expect(buildTripReport(show, records).companies).toHaveLength(2);
});

test('rates a company by its most recent rated visit', () => {
  const records = [
    buildRecord({ startedAt: 2, rating: 3 }),
    buildRecord({ startedAt: 3, rating: null }),
    buildRecord({ startedAt: 1, rating: 5 }),
  ];

  expect(buildTripReport(show, records).companies[0].rating).toBe(3);
});

test('excludes an active visit', () => {
  expect(buildTripReport(show, [buildRecord({ status: 'active' })]).records).toEqual([]);
});

test('extends the default range to a visit after the show', () => {
  const report = buildTripReport(show, [buildRecord({ startedAt: Date.UTC(2027, 2, 20) })]);

  expect(report.dateRange).toEqual({ startDate: '2027-03-16', endDate: '2027-03-20' });
});

test('filters by the date at the venue', () => {
  const startedAt = Date.UTC(2027, 2, 16, 23);
  const shanghaiRecord = buildRecord({ startedAt, utcOffsetMinutes: 480 });
  const londonRecord = buildRecord({ startedAt, utcOffsetMinutes: 0 });

  const report = buildTripReport(show, [shanghaiRecord, londonRecord], {
    startDate: '2027-03-17',
    endDate: '2027-03-17',
  });

  expect(report.records).toEqual([shanghaiRecord]);
});

test('counts only open follow-ups', () => {
  const record = buildRecord({}, [buildFollowUp(), buildFollowUp({ isDone: true })]);

  expect(countReportTotals(buildTripReport(show, [record]))).toContainEqual({
    name: 'openFollowUpCount',
    count: 1,
  });
});
