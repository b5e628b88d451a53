import { getShowSchedule, groupShowsByPhase } from './showSchedule';

test.each([
  ['2027-03-14', { phase: 'upcoming', remainingDayCount: 2 }],
  ['2027-03-16', { phase: 'current', dayNumber: 1, dayCount: 3 }],
  ['2027-03-18', { phase: 'current', dayNumber: 3, dayCount: 3 }],
  ['2027-03-19', { phase: 'past' }],
])('on %s the schedule is %j', (today, expectedSchedule) => {
  expect(getShowSchedule({ startDate: '2027-03-16', endDate: '2027-03-18' }, today)).toEqual(
    expectedSchedule,
  );
});

test('puts the nearest show first in each group', () => {
  const items = ['2026-01-01', '2026-12-01', '2027-09-01', '2027-04-01'].map((date) => ({
    show: { startDate: date, endDate: date },
  }));
  expect(groupShowsByPhase(items, '2027-03-16')).toEqual({
    current: [],
    upcoming: [items[3], items[2]],
    past: [items[1], items[0]],
  });
});
