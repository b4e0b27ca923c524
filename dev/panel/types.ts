import type { LatLon } from '@hoofway/core';

/** What `npm run dev` tells the panel about the services that it started. */
export interface PanelConfig {
  serverUrl: string;
  inboxUrl: string;
  regionArchiveUrl: string | null;
  startPosition: LatLon;
}
