import { useEffect, useState } from 'react';

import { statisticsAtom, type StatisticsReport } from '@/state/statistics';

import { useFocusedAtomValue } from '../shared/use-focused-atom-value';

/** `null` while loading. A failed query is thrown to the error boundary. */
export function useStatistics(): StatisticsReport | null {
  const request = useFocusedAtomValue(statisticsAtom);
  const [response, setResponse] = useState<{
    request: unknown;
    outcome: PromiseSettledResult<StatisticsReport>;
  } | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void Promise.allSettled([request]).then(
      ([outcome]) => isCurrent && setResponse({ request, outcome }),
    );
    return () => {
      isCurrent = false;
    };
  }, [request]);

  if (response?.request !== request) {
    return null;
  }
  if (response.outcome.status === 'rejected') {
    throw response.outcome.reason;
  }
  return response.outcome.value;
}
