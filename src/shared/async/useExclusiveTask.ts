import { useRef, useState } from 'react';

type ExclusiveTask = {
  isRunning: boolean;
  /** Runs `task` unless one is already running, so that a double tap acts once. */
  runTask: (task: () => Promise<unknown>) => Promise<void>;
};

export function useExclusiveTask(): ExclusiveTask {
  // A second tap can arrive before the state update has rendered, so the guard is a ref.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
