import { motionEvents } from 'app/db/schema';
import { startTestNight } from 'dev/testing/startTestNight';
import { flushPromises } from 'dev/testing/TestDevice';

/** Starts a night at 23:00 and lets the first samples arrive. */
async function startSampledNight(options = {}) {
  const { device, runtime } = await startTestNight(options);
  await device.advanceClockTo('2027-02-08T23:00:10');
  return { device, runtime };
}

/** Changes the sample that is delivered at time. */
async function tiltPhoneAt(device, time, magnitudeG) {
  const at = new Date(`2027-02-08T${time}`);
  await device.advanceClockTo(new Date(at.getTime() - 1000));
  device.accelerometer.tiltPhone(magnitudeG);
  await device.advanceClockTo(at);
}

function listEvents(device) {
  return device.database.runQuery((orm) =>
    orm.select().from(motionEvents).orderBy(motionEvents.at),
  );
}

async function completeNightAt(device, runtime, time) {
  await device.advanceClockTo(`2027-02-08T${time}`);
  runtime.nightStore.getState().completeNight();
  await flushPromises();
  const [night] = await device.listNights();
  return night;
}

test('stores a change above 0.05 g with its time and magnitude', async () => {
  const { device } = await startSampledNight();

  await tiltPhoneAt(device, '23:00:30', 0.051);

  expect(await listEvents(device)).toMatchObject([
    { at: new Date('2027-02-08T23:00:30'), magnitude: 0.051 },
  ]);
});

test('ignores a change of exactly 0.05 g', async () => {
  const { device } = await startSampledNight();

  await tiltPhoneAt(device, '23:00:30', 0.05);

  expect(await listEvents(device)).toEqual([]);
});

test('stores at most one event a minute', async () => {
  const { device } = await startSampledNight();

  for (const time of ['23:00:30', '23:01:00', '23:01:29', '23:01:30'])
    await tiltPhoneAt(device, time, 0.2);

  expect(await listEvents(device)).toMatchObject([
    { at: new Date('2027-02-08T23:00:30') },
    { at: new Date('2027-02-08T23:01:30') },
  ]);
});

test('stores the sampled time when the night ends', async () => {
  const { device, runtime } = await startSampledNight();

  const night = await completeNightAt(device, runtime, '23:05');

  expect(night.motionSampledSec).toBe(300);
});

test('does not count a period without samples as coverage', async () => {
  const { device, runtime } = await startSampledNight();
  await device.advanceClockTo('2027-02-08T23:01');
  device.accelerometer.isAvailable = false;
  await device.advanceClockTo('2027-02-08T23:04');
  device.accelerometer.isAvailable = true;

  const night = await completeNightAt(device, runtime, '23:05');

  expect(night.motionSampledSec).toBe(120);
});

test('stores no coverage when the phone delivers no samples', async () => {
  const { device, runtime } = await startSampledNight({
    prepareDevice: ({ accelerometer }) => {
      accelerometer.isAvailable = false;
    },
  });

  const night = await completeNightAt(device, runtime, '23:05');

  expect(night).toMatchObject({ state: 'done', motionSampledSec: 0 });
});

test('keeps recording on a locked Android phone', async () => {
  const { device } = await startSampledNight({ platform: 'android' });
  device.lockScreen();

  await tiltPhoneAt(device, '23:00:20', 0.2);

  expect(await listEvents(device)).toMatchObject([{ at: new Date('2027-02-08T23:00:20') }]);
});

test('continues from the stored coverage after a relaunch', async () => {
  const { device } = await startSampledNight();
  await tiltPhoneAt(device, '23:01', 0.2);
  device.killProcess();
  await device.advanceClockTo('2027-02-08T23:04');

  const night = await completeNightAt(device, await device.launchRuntime(), '23:05');

  expect(night.motionSampledSec).toBe(120);
});
