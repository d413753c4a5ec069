import { createClock } from 'app/native/clock';
import { allowErrorLog } from 'dev/testing/consoleLog';

// The adapter reads Date, which the default fake timers leave real.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-02-09T06:59:58.300Z'), doNotFake: [] });
});

test('ticks on second boundaries', () => {
  const clock = createClock();
  const tickTimes = [];
  clock.subscribeToSeconds(() => tickTimes.push(clock.getNow()));

  jest.advanceTimersByTime(2000);

  expect(tickTimes).toEqual([new Date('2027-02-09T06:59:59Z'), new Date('2027-02-09T07:00:00Z')]);
});

test('aligns again after the device time changes', () => {
  const clock = createClock();
  const tickMilliseconds = [];
  clock.subscribeToSeconds(() => tickMilliseconds.push(clock.getNow().getMilliseconds()));

  jest.setSystemTime(new Date('2027-02-09T05:00:00.550Z'));
  jest.advanceTimersByTime(2000);

  expect(tickMilliseconds).toEqual([250, 0]);
});

test('runs one timer, and only while there are listeners', () => {
  const clock = createClock();
  expect(jest.getTimerCount()).toBe(0);

  const unsubscribeFirst = clock.subscribeToSeconds(jest.fn());
  const unsubscribeSecond = clock.subscribeToSeconds(jest.fn());
  expect(jest.getTimerCount()).toBe(1);

  unsubscribeFirst();
  expect(jest.getTimerCount()).toBe(1);

  unsubscribeSecond();
  expect(jest.getTimerCount()).toBe(0);
});

test('stops when the last listener unsubscribes during a tick', () => {
  const unsubscribe = createClock().subscribeToSeconds(() => unsubscribe());

  jest.advanceTimersByTime(1000);

  expect(jest.getTimerCount()).toBe(0);
});

test('skips a listener that was unsubscribed earlier in the same tick', () => {
  const clock = createClock();
  const listener = jest.fn();
  clock.subscribeToSeconds(() => unsubscribe());
  const unsubscribe = clock.subscribeToSeconds(listener);

  jest.advanceTimersByTime(1000);

  expect(listener).not.toHaveBeenCalled();
});

test('keeps ticking when a listener throws', () => {
  const messages = allowErrorLog();
  const clock = createClock();
  const listener = jest.fn();
  clock.subscribeToSeconds(() => {
    throw new Error('Listener failed');
  });
  clock.subscribeToSeconds(listener);

  jest.advanceTimersByTime(3000);

  expect(listener).toHaveBeenCalledTimes(3);
  expect(messages).toHaveLength(3);
});
