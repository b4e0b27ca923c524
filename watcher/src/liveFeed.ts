import type { LiveResponse, LiveRide } from '@hoofway/core';
import { getJson, isUnknownResourceError } from './http';

export type LiveResult =
  { type: 'ride'; ride: LiveRide } | { type: 'purged' | 'unknownLink' | 'unreachable' };

/** Requests the ride's current state. */
export function createLiveFeed(ridePath: string) {
  let hasReceivedRide = false;

  /** Never rejects. */
  async function fetchLiveResult(): Promise<LiveResult> {
    try {
      const response = await getJson<LiveResponse>(`${ridePath}/live`);
      if (!('riderName' in response)) return { type: 'purged' };
      hasReceivedRide = true;
      return { type: 'ride', ride: response };
    } catch (error) {
      // The server keeps a tombstone of every token, so a later 4xx comes from a proxy.
      const isUnknownLink = !hasReceivedRide && isUnknownResourceError(error);
      return { type: isUnknownLink ? 'unknownLink' : 'unreachable' };
    }
  }

  return { fetchLiveResult };
}
