import { createSystemClock } from '../../../src/utils/adapters/createSystemClock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-10-03T23:58:45Z') }));
afterEach(() => jest.useRealTimers());

function recordTickTimes(): string[] {
  const clock = createSystemClock();
  const tickTimes: string[] = [];
  clock.subscribeToMinutes(() => tickTimes.push(new Date(clock.getTimeMs()).toISOString()));
  return tickTimes;
}

describe('subscribeToMinutes', () => {
  it('calls the listener at the start of each minute', () => {
    const tickTimes = recordTickTimes();

    jest.advanceTimersByTime(90_000);

    expect(tickTimes).toEqual(['2026-10-03T23:59:00.000Z', '2026-10-04T00:00:00.000Z']);
  });

  it('realigns to the minute after a late timer', () => {
    const tickTimes = recordTickTimes();
    jest.setSystemTime(new Date('2026-10-04T08:00:10Z'));

    jest.advanceTimersByTime(60_000);

    expect(tickTimes).toEqual(['2026-10-04T08:00:25.000Z', '2026-10-04T08:01:00.000Z']);
  });

  it('stops when the listener unsubscribes', () => {
    const listener = jest.fn(() => unsubscribe());
    const unsubscribe = createSystemClock().subscribeToMinutes(listener);

    jest.advanceTimersByTime(180_000);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
