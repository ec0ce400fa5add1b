import { useRef, useState } from 'react';

type RunExclusively = (task: () => Promise<unknown>) => Promise<void>;

/** Runs one task at a time and ignores calls made meanwhile, so that a double tap acts once. */
export function useExclusiveTask(): [isRunning: boolean, runExclusively: RunExclusively] {
  const [isRunning, setIsRunning] = useState(false);
  // State alone is not enough, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runExclusively(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [isRunning, runExclusively];
}
