import { MAX_BATCH_POINT_COUNT, type PointBatch } from '@hoofway/core';
import { ApiError } from '../../api/apiError';
import { selectIsOnline } from '../../store/deviceSlice';
import {
  removeUpload,
  renewShareToken,
  setUploadProgress,
  type RideUpload,
} from '../../store/outboxSlice';
import { selectActiveRide } from '../../store/rideSelectors';
import { setSyncStatus } from '../../store/sessionSlice';
import type { Services } from '../runtime/services';
import { createToken } from '../storage/token';
import { createPointBatch, createRideRequest } from './requests';
import {
  findCurrentUpload,
  isTokenLost,
  isTokenRejected,
  markUnsubscribed,
  recordOpenAlarms,
  recordResponse,
} from './responses';

/** Batches double from this size, so that the newest position passes even over a weak signal. */
const FIRST_BATCH_POINT_COUNT = 100;

/** Resolves to false if the server refused the request but may still accept points. */
async function sendRideRequest(services: Services, upload: RideUpload): Promise<boolean> {
  const { adapters, store, persistence, ridesApi } = services;
  const request = createRideRequest(store.getState(), upload, adapters.clock.getTimeMs());
  await persistence.flush();
  try {
    const response = await ridesApi.putRide(upload.shareToken, request);
    if (!findCurrentUpload(services, upload)) return true;
    store.dispatch(setUploadProgress({ rideId: upload.rideId, syncedRevision: upload.revision }));
    recordResponse(services, upload, response.deliveries);
    for (const { id, email } of request.contacts) {
      if (response.unsubscribedContactIds.includes(id)) markUnsubscribed(services, email);
    }
    return true;
  } catch (error) {
    if (error instanceof ApiError && !error.isUnreachable && !isTokenRejected(error)) return false;
    throw error;
  }
}

function markCountdownDisclosed({ store }: Services, rideId: string, { countdown }: PointBatch) {
  if (countdown) store.dispatch(setUploadProgress({ rideId, disclosedAlarmId: countdown.alarmId }));
}

/** Sends at most `maxPointCount` points, and resolves to true if more should follow at once. */
async function sendBatch(
  services: Services,
  upload: RideUpload,
  maxPointCount: number,
): Promise<boolean> {
  const { adapters, store, persistence, rideStorage, ridesApi } = services;
  const { rideId, shareToken, summary, lastSyncedIndex } = upload;
  const state = store.getState();
  const pointCount = (summary ?? selectActiveRide(state)?.track)?.pointCount ?? 0;
  const fromIndex = lastSyncedIndex + 1;
  const toIndex = Math.min(pointCount, fromIndex + maxPointCount);
  // With an unreadable track the batch is still a heartbeat with the newest position.
  const content = await rideStorage.loadTrack(rideId, fromIndex, toIndex).then(
    (points) => ({ points, hasMore: points.length > 0 && fromIndex + points.length < pointCount }),
    () => ({ points: [], hasMore: fromIndex < pointCount }),
  );
  const batch = createPointBatch(state, upload, content, adapters.clock.getTimeMs());
  // The response may be lost, so a batch that is sent while online counts as received.
  if (selectIsOnline(state)) markCountdownDisclosed(services, rideId, batch);
  // The server must not hold a point that a kill could still take from the phone.
  await persistence.flush();

  try {
    const response = await ridesApi.postPoints(shareToken, batch);
    if (!findCurrentUpload(services, upload)) return false;
    markCountdownDisclosed(services, rideId, batch);
    recordResponse(services, upload, response.deliveries);
    const hasOrphanedAlarm = recordOpenAlarms(services, upload, response.openAlarms ?? []);
    // While the upload stays, the last batch is repeated, and a later launch learns of the alarm.
    if (batch.state === 'finished' && !hasOrphanedAlarm) {
      store.dispatch(removeUpload(rideId));
      return false;
    }
    const confirmedIndex = Math.min(response.lastSyncedIndex, pointCount - 1);
    store.dispatch(setUploadProgress({ rideId, lastSyncedIndex: confirmedIndex }));
    return confirmedIndex > lastSyncedIndex && confirmedIndex < pointCount - 1;
  } catch (error) {
    const isGap = error instanceof ApiError && error.code === 'index_gap';
    const serverIndex = isGap ? error.lastSyncedIndex : undefined;
    if (serverIndex === undefined || serverIndex >= lastSyncedIndex) throw error;
    if (!findCurrentUpload(services, upload)) return false;
    // The server has lost points, as after restoring a backup, and perhaps the ride request too.
    store.dispatch(setUploadProgress({ rideId, lastSyncedIndex: serverIndex, syncedRevision: 0 }));
    return true;
  }
}

/** Resolves to false if the server refused the ride request. */
async function sendRequests(services: Services, initialUpload: RideUpload): Promise<boolean> {
  let isRideAccepted = true;
  let maxPointCount = FIRST_BATCH_POINT_COUNT;
  let upload = findCurrentUpload(services, initialUpload);
  while (upload) {
    if (upload.syncedRevision !== upload.revision && isRideAccepted) {
      isRideAccepted = await sendRideRequest(services, upload);
    } else {
      if (!(await sendBatch(services, upload, maxPointCount))) break;
      maxPointCount = Math.min(2 * maxPointCount, MAX_BATCH_POINT_COUNT);
    }
    upload = findCurrentUpload(services, initialUpload);
  }
  return isRideAccepted;
}

/** Brings the server up to date with one ride, stopping at the first failure. Never rejects. */
export async function uploadRide(services: Services, upload: RideUpload): Promise<void> {
  const { adapters, store, persistence } = services;
  const { rideId } = upload;
  let isLive = false;
  let hasLostToken = false;
  try {
    isLive = await sendRequests(services, upload);
  } catch (error) {
    hasLostToken = isTokenLost(services, error);
  }

  const current = findCurrentUpload(services, upload);
  if (current && !current.summary) {
    store.dispatch(setSyncStatus(isLive ? 'live' : 'offline'));
    if (hasLostToken) {
      store.dispatch(renewShareToken({ rideId, shareToken: createToken(adapters.random) }));
    }
  } else if (current && hasLostToken) {
    store.dispatch(removeUpload(rideId));
  }
  await persistence.flush();
}
