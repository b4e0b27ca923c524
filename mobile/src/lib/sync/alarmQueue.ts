import { SECOND_MS } from '@hoofway/core';
import { ApiError } from '../../api/apiError';
import {
  removeCancel,
  renewShareToken,
  selectOutbox,
  setAlarmResult,
  setUploadProgress,
  type OpenAlarm,
  type QueuedCancel,
  type RideUpload,
} from '../../store/outboxSlice';
import { selectActiveRideId, selectActiveUpload } from '../../store/rideSelectors';
import type { Services } from '../runtime/services';
import { createToken } from '../storage/token';
import { createIntervalSchedule } from './intervalSchedule';
import { createAlarmRequest } from './requests';
import { findCurrentUpload, isTokenLost, isTokenRejected, recordResponse } from './responses';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Sends the open alarm and the queued cancels. Both are idempotent and the server accepts them in
 * either order, so no request waits for another request or for a storage write.
 */
export function createAlarmQueue(services: Services) {
  const { adapters, store, persistence, ridesApi } = services;
  const schedule = createIntervalSchedule(adapters.clock);

  async function sendAlarm(alarm: OpenAlarm, upload: RideUpload): Promise<void> {
    const { rideId } = upload;
    const { alarmId } = alarm.details;
    store.dispatch(setUploadProgress({ rideId, disclosedAlarmId: alarmId }));
    try {
      const request = createAlarmRequest(store.getState(), alarm, upload);
      const { deliveries, locationDescription } = await ridesApi.postAlarm(
        upload.shareToken,
        request,
      );
      if (!findCurrentUpload(services, upload)) return;
      recordResponse(services, upload, deliveries);
      store.dispatch(setAlarmResult({ alarmId, status: 'accepted', locationDescription }));
    } catch (error) {
      const isActive = selectActiveRideId(store.getState()) === rideId;
      if (!isActive || !findCurrentUpload(services, upload)) return;
      if (isTokenRejected(error)) {
        store.dispatch(renewShareToken({ rideId, shareToken: createToken(adapters.random) }));
      } else if (error instanceof ApiError && error.code === 'no_alarm_recipient') {
        store.dispatch(
          setAlarmResult({ alarmId, status: 'noRecipient', locationDescription: null }),
        );
      }
    }
    await persistence.flush();
  }

  async function sendCancel({ shareToken, alarmId }: QueuedCancel): Promise<void> {
    try {
      await ridesApi.postAlarmCancel(shareToken, alarmId);
    } catch (error) {
      if (!isTokenLost(services, error)) return;
    }
    store.dispatch(removeCancel(alarmId));
    await persistence.flush();
  }

  return {
    makeAllDue: schedule.makeAllDue,

    /** Resolves when the requests that this call started have settled. Never rejects. */
    async sendDueRequests(): Promise<void> {
      const { openAlarm, cancels } = selectOutbox(store.getState());
      const upload = selectActiveUpload(store.getState());
      const requests: Promise<void>[] = [];
      if (openAlarm && upload && openAlarm.status !== 'accepted') {
        const jobKey = `alarm ${openAlarm.details.alarmId} ${upload.shareToken}`;
        if (schedule.claimRun(jobKey, RETRY_INTERVAL_MS))
          requests.push(sendAlarm(openAlarm, upload));
      }
      for (const cancel of cancels) {
        const jobKey = `cancel ${cancel.alarmId}`;
        if (schedule.claimRun(jobKey, RETRY_INTERVAL_MS)) requests.push(sendCancel(cancel));
      }
      await Promise.all(requests);
    },
  };
}
