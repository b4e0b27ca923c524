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
import { selectActiveUpload } from '../../store/rideSelectors';
import type { Services } from '../runtime/services';
import { createToken } from '../storage/token';
import { createIntervalSchedule } from './intervalSchedule';
import { createAlarmRequest } from './requests';
import { findCurrentUpload, isTokenLost, isTokenRejected, recordResponse } from './responses';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;
/** As often as uploads, because a cancel that misses a period of signal causes a false alarm. */
const CANCEL_RETRY_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Sends the open alarm and the queued cancels. Both are idempotent and the server accepts them in
 * either order, so no request waits for another request or for a storage write.
 */
export function createAlarmQueue(services: Services) {
  const { adapters, store, persistence, deviceIdStore, ridesApi } = services;
  const schedule = createIntervalSchedule(adapters.clock);
  const runningRequests = new Set<Promise<unknown>>();

  async function handleAlarmError(error: unknown, alarmId: string, upload: RideUpload) {
    const isOpen = selectOutbox(store.getState()).openAlarm?.details.alarmId === alarmId;
    if (!isOpen || !findCurrentUpload(services, upload)) return;
    if (error instanceof ApiError && error.code === 'no_alarm_recipient') {
      store.dispatch(setAlarmResult({ alarmId, status: 'noRecipient', locationDescription: null }));
    } else if (isTokenRejected(error) && schedule.claimRun('renewal', RETRY_INTERVAL_MS)) {
      const shareToken = createToken(adapters.random);
      store.dispatch(renewShareToken({ rideId: upload.rideId, shareToken }));
      await Promise.all([persistence.flush(), sendAlarmIfDue()]);
    }
  }

  async function sendAlarm(alarm: OpenAlarm, upload: RideUpload): Promise<void> {
    const { alarmId } = alarm.details;
    store.dispatch(setUploadProgress({ rideId: upload.rideId, disclosedAlarmId: alarmId }));
    try {
      const request = createAlarmRequest(store.getState(), alarm, upload);
      const response = await ridesApi.postAlarm(upload.shareToken, request);
      // Only the id that raised an alarm can cancel it.
      deviceIdStore.pinDeviceId();
      if (!findCurrentUpload(services, upload)) return;
      recordResponse(services, upload, response.deliveries);
      const { locationDescription } = response;
      store.dispatch(setAlarmResult({ alarmId, status: 'accepted', locationDescription }));
    } catch (error) {
      await handleAlarmError(error, alarmId, upload);
    }
    await persistence.flush();
  }

  async function sendAlarmIfDue(): Promise<void> {
    const { openAlarm } = selectOutbox(store.getState());
    const upload = selectActiveUpload(store.getState());
    if (!openAlarm || !upload || openAlarm.status === 'accepted') return;
    const jobKey = `alarm ${openAlarm.details.alarmId} ${upload.shareToken}`;
    if (schedule.claimRun(jobKey, RETRY_INTERVAL_MS)) await sendAlarm(openAlarm, upload);
  }

  async function sendCancelIfDue({ shareToken, alarmId }: QueuedCancel): Promise<void> {
    if (!schedule.claimRun(`cancel ${alarmId}`, CANCEL_RETRY_INTERVAL_MS)) return;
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
      const { cancels } = selectOutbox(store.getState());
      const requests = Promise.all([sendAlarmIfDue(), ...cancels.map(sendCancelIfDue)]);
      runningRequests.add(requests);
      await requests;
      runningRequests.delete(requests);
    },

    /** Resolves when the running requests have settled, whichever call started them. */
    async waitForRequests(): Promise<void> {
      await Promise.all([...runningRequests]);
    },
  };
}
