import { SECOND_MS } from '@hoofway/core';
import { ApiError } from '../../api/apiError';
import { removePurge, selectOutbox, type RideUpload } from '../../store/outboxSlice';
import { selectAlarmStatus } from '../../store/rideSelectors';
import { setReportedAlarms } from '../../store/serverAlarmsSlice';
import type { Services } from '../runtime/services';
import { createIntervalSchedule } from './intervalSchedule';
import { findCurrentUpload, isTokenLost } from './responses';
import { uploadRide } from './uploadRide';

const UPLOAD_INTERVAL_MS = 15 * SECOND_MS;
/** Delivery statuses arrive with each upload, and the rider is waiting for the first one. */
const UNDELIVERED_ALARM_INTERVAL_MS = 5 * SECOND_MS;
const PURGE_JOB_KEY = 'purge';

/** Schedules one job per ride, and one for the deletion of rides on the server. */
export function createUploadQueue(services: Services) {
  const { adapters, store, persistence, ridesApi } = services;
  const schedule = createIntervalSchedule(adapters.clock);
  const runningJobKeys = new Set<string>();

  /** Repeats `job` if it became due again while it ran. */
  async function runJobIfDue(jobKey: string, job: () => Promise<void>): Promise<void> {
    if (runningJobKeys.has(jobKey)) return;
    const isAlarmUndelivered = selectAlarmStatus(store.getState())?.stage === 'notDelivered';
    const intervalMs = isAlarmUndelivered ? UNDELIVERED_ALARM_INTERVAL_MS : UPLOAD_INTERVAL_MS;
    if (!schedule.claimRun(jobKey, intervalMs)) return;
    runningJobKeys.add(jobKey);
    await job();
    runningJobKeys.delete(jobKey);
    // Not awaited: the caller waits only for the job that it started.
    void runJobIfDue(jobKey, job);
  }

  async function uploadIfPresent(upload: RideUpload): Promise<void> {
    if (findCurrentUpload(services, upload)) await uploadRide(services, upload);
  }

  async function purgeDeletedRides(): Promise<void> {
    for (const shareToken of selectOutbox(store.getState()).purgeTokens) {
      try {
        await ridesApi.deleteRide(shareToken);
        store.dispatch(removePurge(shareToken));
      } catch (error) {
        if (isTokenLost(services, error)) store.dispatch(removePurge(shareToken));
        if (!(error instanceof ApiError)) continue;
        if (error.isUnreachable) break;
        if (error.openAlarms)
          store.dispatch(setReportedAlarms({ shareToken, alarms: error.openAlarms }));
      }
    }
    await persistence.flush();
  }

  return {
    makeAllDue: schedule.makeAllDue,

    /** Resolves when the jobs that this call started have ended. Never rejects. */
    async sendDueRequests(): Promise<void> {
      const { uploads, purgeTokens } = selectOutbox(store.getState());
      const jobs = uploads.map((upload) =>
        runJobIfDue(upload.shareToken, () => uploadIfPresent(upload)),
      );
      if (purgeTokens.length > 0) jobs.push(runJobIfDue(PURGE_JOB_KEY, purgeDeletedRides));
      await Promise.all(jobs);
    },
  };
}
