import { buildClip, buildExhibitor, buildFollowUp } from '../../../test/factories/entities';
import { buildReportSource, buildVisitRecord } from '../../../test/factories/reports';
import { buildTripReport, countReportTotals } from './tripReport';

function buildRecord(visit, followUps = []) {
  return buildVisitRecord({ visit: { exhibitorId: 'exhibitor', ...visit }, followUps });
}

function buildReport(records, dateRange) {
  return buildTripReport(buildReportSource({ records }), { dateRange });
}

test('merges repeat visits to one exhibitor', () => {
  const records = ['a', 'b', 'a'].map((exhibitorId) => buildRecord({ exhibitorId }));

  const { companies } = buildReport(records);

  expect(companies.map((company) => [company.id, company.records.length])).toEqual([
    ['a', 2],
    ['b', 1],
  ]);
});

test('keeps visits without an exhibitor separate', () => {
  const records = [buildRecord({ exhibitorId: null }), buildRecord({ exhibitorId: null })];

  expect(buildReport(records).companies).toHaveLength(2);
});

test('rates a company by its most recent rated visit', () => {
  const records = [
    buildRecord({ startedAt: 2, rating: 3 }),
    buildRecord({ startedAt: 3, rating: null }),
    buildRecord({ startedAt: 1, rating: 5 }),
  ];

  expect(buildReport(records).companies[0].rating).toBe(3);
});

test('excludes an active visit', () => {
  expect(buildReport([buildRecord({ status: 'active' })]).records).toEqual([]);
});

test('extends the default range to a visit after the show', () => {
  const report = buildReport([buildRecord({ startedAt: Date.UTC(2027, 2, 20) })]);

  expect(report.dateRange).toEqual({ startDate: '2027-03-16', endDate: '2027-03-20' });
});

test('filters by the date at the venue', () => {
  const startedAt = Date.UTC(2027, 2, 16, 23);
  const shanghaiRecord = buildRecord({ startedAt, utcOffsetMinutes: 480 });
  const londonRecord = buildRecord({ startedAt, utcOffsetMinutes: 0 });

  const report = buildReport([shanghaiRecord, londonRecord], {
    startDate: '2027-03-17',
    endDate: '2027-03-17',
  });

  expect(report.records).toEqual([shanghaiRecord]);
});

test('counts only open follow-ups', () => {
  const record = buildRecord({}, [buildFollowUp(), buildFollowUp({ isDone: true })]);

  expect(countReportTotals(buildReport([record]))).toContainEqual({
    name: 'openFollowUpCount',
    count: 1,
  });
});

test('merges quick visits with the same typed name', () => {
  const records = ['Acme Motor', ' ACME motor'].map((companyName) =>
    buildRecord({ exhibitorId: null, companyName }),
  );

  expect(buildReport(records).companies).toHaveLength(1);
});

test('lists companies rated 4 or 5, highest first', () => {
  const records = [4, 3, null, 5].map((rating) => buildVisitRecord({ visit: { rating } }));

  expect(buildReport(records).topRatedCompanies.map(({ rating }) => rating)).toEqual([5, 4]);
});

test('orders non-blank follow-ups by status and then by due date', () => {
  const record = buildRecord({}, [
    buildFollowUp({ text: 'done', isDone: true, dueDate: '2027-03-01' }),
    buildFollowUp({ text: 'undated' }),
    buildFollowUp({ text: ' ' }),
    buildFollowUp({ text: 'April', dueDate: '2027-04-01' }),
    buildFollowUp({ text: 'March', dueDate: '2027-03-25' }),
  ]);

  const { followUps } = buildReport([record]);

  expect(followUps.map(({ followUp }) => followUp.text)).toEqual([
    'March',
    'April',
    'undated',
    'done',
  ]);
});

test('does not list a target visited outside the date range as unvisited', () => {
  const targets = [buildExhibitor(), buildExhibitor()];
  const source = buildReportSource({
    targets,
    records: [buildVisitRecord({ exhibitor: targets[0] })],
  });

  const report = buildTripReport(source, {
    dateRange: { startDate: '2027-03-18', endDate: '2027-03-18' },
  });

  expect(report.unvisitedTargets).toEqual([targets[1]]);
});

test('counts pending and failed clips as untranscribed', () => {
  const clips = ['recorded', 'failed', 'done'].map((status) => buildClip({ status }));

  expect(buildReport([buildVisitRecord({ clips })]).untranscribedClipCount).toBe(2);
});
