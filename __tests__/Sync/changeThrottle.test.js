import { createChangeThrottle } from '../../src/Sync/createChangeThrottle';

let requestTimes;
let throttle;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  requestTimes = [];
  throttle = createChangeThrottle(() => requestTimes.push(Date.now()));
});

afterEach(() => jest.useRealTimers());

const simulateRun = durationMs => {
  throttle.notifyRunStart();
  jest.advanceTimersByTime(durationMs);
  throttle.notifyRunEnd();
};

const listRequestTimes = () => {
  jest.runAllTimers();
  return requestTimes;
};

test('a change long after the last run starts a run at once', () => {
  simulateRun(100);
  jest.advanceTimersByTime(900);

  throttle.notifyChange();

  expect(listRequestTimes()).toEqual([1000]);
});

test("a change right after a run waits for twice the run's duration", () => {
  simulateRun(100);

  throttle.notifyChange();

  expect(listRequestTimes()).toEqual([300]);
});

test('a change waits at most 30 seconds after a run', () => {
  simulateRun(60_000);

  throttle.notifyChange();

  expect(listRequestTimes()).toEqual([90_000]);
});

test('changes during a run share one later run', () => {
  throttle.notifyRunStart();
  throttle.notifyChange();
  throttle.notifyChange();

  throttle.notifyRunEnd();

  expect(listRequestTimes()).toHaveLength(1);
});

test('a run from another trigger replaces the one that a change waits for', () => {
  simulateRun(100);
  throttle.notifyChange();

  simulateRun(100);

  expect(listRequestTimes()).toEqual([]);
});
