import { createTimeAxis } from 'app/domain/timeAxis';

test('spans two whole hours around a single time', () => {
  expect(createTimeAxis([403])).toMatchObject({ startMinutes: 360, endMinutes: 480 });
});

test('starts an hour before a time on the hour', () => {
  expect(createTimeAxis([420, 420])).toMatchObject({ startMinutes: 360, endMinutes: 480 });
});

test('spans an even number of hours', () => {
  expect(createTimeAxis([400, 530])).toMatchObject({ startMinutes: 360, endMinutes: 600 });
});

test('positions 00:10 twenty minutes after 23:50', () => {
  const axis = createTimeAxis([10, 1430]);

  expect([
    axis.startMinutes,
    axis.getPosition(1430),
    axis.getPosition(10),
    axis.endMinutes,
  ]).toEqual([1380, 1430, 1450, 1500]);
});
