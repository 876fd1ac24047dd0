import { onSchedule } from 'firebase-functions/scheduler';

import { DEFAULT_FUNCTION_OPTIONS } from './functionOptions.js';

const SCHEDULE_OPTIONS = {
  ...DEFAULT_FUNCTION_OPTIONS,
  timeZone: 'Europe/Amsterdam',
  timeoutSeconds: 540,
  retryCount: 3,
};

/** Defines a job on a cron `schedule` in Amsterdam time. `runJob(context)` must be safe to run twice. */
export function defineSchedule({ schedule, runJob }) {
  return (dependencies) =>
    onSchedule({ schedule, ...SCHEDULE_OPTIONS }, () => runJob({ ...dependencies, now: dependencies.getNow() }));
}
