import { computeSolarDay } from 'app/domain/solarDay';
import { HOUR_MS } from 'app/domain/units';

test('describes the June solstice in Tokyo', () => {
  setTimeZone('Asia/Tokyo');

  expect(computeSolarDay('2026-06-21', { latitude: 35.6581, longitude: 139.7414 })).toMatchObject({
    declinationDeg: expect.closeTo(23.44, 2),
    noonAltitudeDeg: expect.closeTo(77.78, 2),
    daylightMs: new Date('2026-06-21T19:00:02') - new Date('2026-06-21T04:25:30'),
  });
});

test.each([
  ['2027-06-21', 24],
  ['2027-12-21', 0],
])('Tromsø on %s has %d h of daylight', (date, expectedHours) => {
  const { daylightMs } = computeSolarDay(date, { latitude: 69.6492, longitude: 18.9553 });

  expect(daylightMs).toBe(expectedHours * HOUR_MS);
});
