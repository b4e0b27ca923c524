import { SECOND_MS, type LiveRide } from '@hoofway/core';
import { Copy, createIcons, LocateFixed, Navigation, Phone, Shield, Siren } from 'lucide';
import { createAcknowledgementControl } from './acknowledgement';
import { getElement, setText, setVisible } from './dom';
import { createGeometryFeed } from './geometryFeed';
import { copyCoordinates, renderHelp } from './helpView';
import { createLiveFeed } from './liveFeed';
import { createRideMap } from './rideMap';
import {
  getRideStatus,
  PURGED_RIDE_STATUS,
  UNKNOWN_LINK_STATUS,
  type RideStatus,
} from './rideStatus';
import { renderDetails, renderStatus } from './statusView';
import { applyTheme } from './theme';
import './ridePage.css';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

applyTheme();
createIcons({ icons: { Copy, LocateFixed, Navigation, Phone, Shield, Siren } });

const ridePath = `/rides/${location.pathname.split('/')[2]}`;
const liveFeed = createLiveFeed(ridePath);
const geometryFeed = createGeometryFeed(ridePath);
const rideMap = createRideMap();
const acknowledgementControl = createAcknowledgementControl(ridePath, pollRide);

/** Null while the server is unreachable: the rider's silence cannot be judged then. */
let latestResponse: { ride: LiveRide; receivedAtMs: number } | null = null;
let pollTimeout: number | undefined;
let isPolling = false;

function renderCurrentStatus(): void {
  if (!latestResponse) return;
  const { ride, receivedAtMs } = latestResponse;
  // Capped, because a background tab's polls are delayed and that is not the rider's silence.
  const elapsedMs = Math.min(performance.now() - receivedAtMs, 2 * POLL_INTERVAL_MS);
  renderStatus(getRideStatus(ride, Date.parse(ride.serverTime) + elapsedMs));
}

function renderMissingRide(status: RideStatus): void {
  latestResponse = null;
  getElement('page').className = 'message-page';
  renderStatus(status);
}

function renderRide(ride: LiveRide): void {
  latestResponse = { ride, receivedAtMs: performance.now() };
  renderCurrentStatus();
  renderDetails(ride);
  renderHelp(ride);
  acknowledgementControl.renderAcknowledgement(ride);
  rideMap.drawRide(ride, geometryFeed.geometry);
}

function renderConnectionLoss(): void {
  latestResponse = null;
  setText('badge', 'Offline');
  setText('detail', '');
}

/** Resolves to true while the ride can still change. */
async function refreshRide(): Promise<boolean> {
  const result = await liveFeed.fetchLiveResult();
  setVisible('connection', result.type === 'unreachable');
  switch (result.type) {
    case 'purged':
      renderMissingRide(PURGED_RIDE_STATUS);
      return false;
    case 'unknownLink':
      renderMissingRide(UNKNOWN_LINK_STATUS);
      return false;
    case 'unreachable':
      renderConnectionLoss();
      return true;
    case 'ride':
      // The status comes first, so that an alarm never waits for a long track.
      renderRide(result.ride);
      // After a failure the status is still current, and the next poll requests the rest.
      await geometryFeed.updateGeometry(result.ride).catch(() => undefined);
      rideMap.drawRide(result.ride, geometryFeed.geometry);
      return true;
  }
}

async function pollRide(): Promise<void> {
  if (isPolling) return;
  isPolling = true;
  clearTimeout(pollTimeout);
  if (await refreshRide()) pollTimeout = setTimeout(pollRide, POLL_INTERVAL_MS);
  isPolling = false;
}

getElement('copy').addEventListener('click', copyCoordinates);
for (const eventName of ['online', 'offline', 'hashchange', 'visibilitychange']) {
  addEventListener(eventName, pollRide);
}
setInterval(renderCurrentStatus, SECOND_MS);
void pollRide();
