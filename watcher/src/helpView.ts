import { formatCoordinates, getEmergencyNumber, type LatLon, type LiveRide } from '@hoofway/core';
import { getElement, setText, setVisible } from './dom';

/** Opens the phone's own maps app; a desktop has none, so it gets OpenStreetMap. */
function getDirectionsUrl({ lat, lon }: LatLon): string {
  if (/iPhone|iPad/.test(navigator.userAgent)) return `maps://?daddr=${lat},${lon}`;
  if (/Android/.test(navigator.userAgent)) return `geo:${lat},${lon}?q=${lat},${lon}`;
  return `https://www.openstreetmap.org/directions?route=;${lat},${lon}`;
}

function renderPhoneLink(id: string, label: string, phoneNumber: string | null): void {
  setVisible(id, phoneNumber !== null);
  setText(`${id}-label`, label);
  getElement<HTMLAnchorElement>(id).href = `tel:${phoneNumber ?? ''}`;
}

function renderPosition({ lat, lon, locationDescription }: LiveRide): void {
  setVisible('position', lat !== null && lon !== null);
  if (lat === null || lon === null) return;
  setText('coordinates', formatCoordinates({ lat, lon }));
  setText('location', locationDescription ?? '');
  setText('copy-label', 'Copy');
  getElement<HTMLAnchorElement>('directions').href = getDirectionsUrl({ lat, lon });
}

/** Shows what a watcher needs to act: during an alarm, and while a notice is in force. */
export function renderHelp(ride: LiveRide): void {
  setVisible('help', ride.alarm || ride.signalLost || ride.lateReturn);
  const emergencyNumber = getEmergencyNumber(ride.country);
  renderPhoneLink('call-rider', `Call ${ride.riderName}`, ride.riderPhoneE164);
  renderPhoneLink('call-emergency', `Call ${emergencyNumber}`, emergencyNumber);
  renderPosition(ride);
}

export async function copyCoordinates(): Promise<void> {
  const coordinates = getElement('coordinates');
  try {
    await navigator.clipboard.writeText(coordinates.textContent);
    setText('copy-label', 'Copied');
  } catch {
    // The browser refused clipboard access; a selection lets the watcher copy by hand.
    getSelection()?.selectAllChildren(coordinates);
  }
}
