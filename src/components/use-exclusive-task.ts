import { useRef, useState } from 'react';

interface ExclusiveTask<Name> {
  runningTaskName: Name | null;
  /** Does nothing while another task is running. */
  runTask: (name: Name, task: () => Promise<void>) => void;
}

/** Runs one asynchronous task at a time, so that a double tap starts one. */
export function useExclusiveTask<Name extends string>(): ExclusiveTask<Name> {
  const [runningTaskName, setRunningTaskName] = useState<Name | null>(null);
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  return {
    runningTaskName,
    runTask: (name, task) => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setRunningTaskName(name);
      void task().finally(() => {
        isRunningRef.current = false;
        setRunningTaskName(null);
      });
    },
  };
}
