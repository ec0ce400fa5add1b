import type { Clock, Unsubscribe } from '../services';

const MINUTE_MS = 60_000;

function subscribeToMinutes(listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;

  // Each delay is computed from the clock because an interval drifts while the app is suspended.
  function scheduleNextMinute(): void {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timer = setTimeout(() => {
      scheduleNextMinute();
      listener();
    }, delayMs);
  }

  scheduleNextMinute();
  return () => clearTimeout(timer);
}

export function createSystemClock(): Clock {
  return { getTimeMs: () => Date.now(), subscribeToMinutes };
}
