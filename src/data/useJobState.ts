import { useSyncExternalStore } from 'react';

import type { JobState } from '~/jobs/job';

import { useRuntime } from './useRuntime';

/** Returns undefined when no job with `key` has started since the launch. */
export function useJobState(key: string): JobState | undefined {
  const { jobs } = useRuntime();
  return useSyncExternalStore(jobs.subscribe, () => jobs.getJobState(key));
}
