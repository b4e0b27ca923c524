import { selectContacts } from '../../store/contactsSlice';
import { selectAreaStatus, type StorageArea } from '../../store/deviceSlice';
import { reviseUpload } from '../../store/outboxSlice';
import { selectProfile } from '../../store/profileSlice';
import { selectActiveUpload } from '../../store/rideSelectors';
import { selectSettings } from '../../store/settingsSlice';
import type { Services } from '../runtime/services';
import { createAlarmQueue } from './alarmQueue';
import { getRideDetails } from './requests';
import { createUploadQueue } from './uploadQueue';

const DETAILS_SOURCE_AREAS: StorageArea[] = ['profile', 'contacts', 'settings'];
const DETAILS_SOURCE_SELECTORS = [selectProfile, selectContacts, selectSettings];

export type SyncQueues = ReturnType<typeof createSyncQueues>;

/** Everything that the phone sends about its rides. Nothing is sent until `sendDueRequests`. */
export function createSyncQueues(services: Services) {
  const { store } = services;
  const alarmQueue = createAlarmQueue(services);
  const uploadQueue = createUploadQueue(services);
  let lastSources: unknown[] = [];

  /** Carries edits that the rider makes during a ride, such as a new contact, into its upload. */
  function refreshRideDetails(): void {
    const state = store.getState();
    const upload = selectActiveUpload(state);
    const sources = DETAILS_SOURCE_SELECTORS.map((select) => select(state));
    if (!upload || sources.every((source, index) => source === lastSources[index])) return;
    // The defaults of an unreadable key must not replace the contacts that the ride started with.
    if (DETAILS_SOURCE_AREAS.some((area) => selectAreaStatus(state, area) === 'readFailed')) return;
    lastSources = sources;
    const details = getRideDetails(state, upload.details);
    if (JSON.stringify(details) === JSON.stringify(upload.details)) return;
    store.dispatch(reviseUpload({ rideId: upload.rideId, details }));
    uploadQueue.makeAllDue();
  }

  return {
    makeUploadsDue: uploadQueue.makeAllDue,
    waitForAlarmRequests: alarmQueue.waitForRequests,

    makeAllDue(): void {
      alarmQueue.makeAllDue();
      uploadQueue.makeAllDue();
    },

    /** Resolves when the requests that this call started have settled. Never rejects. */
    async sendDueRequests(): Promise<void> {
      refreshRideDetails();
      await Promise.all([alarmQueue.sendDueRequests(), uploadQueue.sendDueRequests()]);
    },
  };
}
