import {
  alarmCancelRequestSchema,
  alarmRequestSchema,
  pointBatchSchema,
  rideRequestSchema,
  testMessageRequestSchema,
  type Contact,
  type MessageType,
  type PointBatchResponse,
} from '@hoofway/core';
import { ZodError } from 'zod';
import type { FakeMessage, FakeRequest, FakeResponse, FakeRide } from './types';

export function createErrorResponse(status: number, code: string, extra = {}): FakeResponse {
  return { status, body: { error: { code, message: code }, ...extra } };
}

function listOpenAlarms({ raisedAlarms, alarmStatusById }: FakeRide) {
  return raisedAlarms.filter(({ alarmId }) => alarmStatusById.get(alarmId) === 'open');
}

/** The endpoints to which the phone writes, in memory. Messages count as sent at once. */
export function createRideEndpoints(getTimeMs: () => number) {
  const rides = new Map<string, FakeRide>();
  const messages: FakeMessage[] = [];
  const unsubscribedAddresses = new Set<string>();

  const getDeliveries = (ride: FakeRide) =>
    messages
      .filter(({ shareToken }) => shareToken === ride.shareToken)
      .map(({ shareToken, email, ...delivery }) => delivery);

  /** Sends at most one message per address, type and alarm of a ride. */
  function sendMessages(
    shareToken: string | null,
    recipients: Pick<Contact, 'id' | 'email'>[],
    messageType: MessageType,
    alarmId?: string,
  ): void {
    for (const { id: contactId, email } of recipients) {
      const isSent = messages.some(
        (message) =>
          message.shareToken === shareToken &&
          message.email === email &&
          message.messageType === messageType &&
          message.alarmId === alarmId,
      );
      if (isSent && shareToken !== null) continue;
      const status = unsubscribedAddresses.has(email) ? 'unsubscribed' : 'sent';
      const updatedAt = new Date(getTimeMs()).toISOString();
      messages.push({ shareToken, email, contactId, messageType, alarmId, status, updatedAt });
    }
  }

  function putRide(ride: FakeRide, body: unknown): FakeResponse {
    const request = rideRequestSchema.parse(body);
    ride.lastRideRequest = request;
    const linkContacts = request.contacts.filter(({ getsLiveLink }) => getsLiveLink);
    if (!request.endedAt && !ride.isFinished) sendMessages(ride.shareToken, linkContacts, 'link');
    const unsubscribedContactIds = request.contacts
      .filter(({ email }) => unsubscribedAddresses.has(email))
      .map(({ id }) => id);
    return { status: 200, body: { deliveries: getDeliveries(ride), unsubscribedContactIds } };
  }

  function getBatchResult(ride: FakeRide): PointBatchResponse {
    const openAlarms = listOpenAlarms(ride);
    return {
      lastSyncedIndex: ride.points.length - 1,
      deliveries: getDeliveries(ride),
      ...(openAlarms.length > 0 && { openAlarms }),
    };
  }

  function postPoints(ride: FakeRide, body: unknown): FakeResponse {
    const batch = pointBatchSchema.parse(body);
    const knownCount = ride.points.length - (batch.lastSyncedIndex + 1);
    if (knownCount < 0) return createErrorResponse(409, 'index_gap', getBatchResult(ride));
    const newPoints = batch.points.slice(knownCount);
    const isHeartbeat = batch.points.length === 0 && batch.state !== 'finished';
    if (!ride.isFinished) {
      ride.points.push(...newPoints);
      ride.lastBatch = batch;
      ride.isFinished = batch.state === 'finished';
    } else if (newPoints.length > 0 || isHeartbeat) {
      return createErrorResponse(409, 'ride_finished');
    }
    return { status: 200, body: getBatchResult(ride) };
  }

  function postAlarm(ride: FakeRide, body: unknown): FakeResponse {
    const { alarmId, reason, triggeredAt, contacts } = alarmRequestSchema.parse(body);
    const recipients = contacts.filter(({ getsAlarm }) => getsAlarm);
    if (!ride.alarmStatusById.has(alarmId)) {
      ride.alarmStatusById.set(alarmId, 'open');
      ride.raisedAlarms.push({ alarmId, reason, triggeredAt });
      sendMessages(ride.shareToken, recipients, 'alarm', alarmId);
    }
    const result = { deliveries: getDeliveries(ride), locationDescription: null };
    if (recipients.every(({ email }) => unsubscribedAddresses.has(email))) {
      return createErrorResponse(422, 'no_alarm_recipient', result);
    }
    return { status: 200, body: result };
  }

  function postCancel(ride: FakeRide, body: unknown): FakeResponse {
    const { alarmId } = alarmCancelRequestSchema.parse(body);
    ride.alarmStatusById.set(alarmId, 'cancelled');
    const recipients = messages
      .filter((message) => message.messageType === 'alarm' && message.alarmId === alarmId)
      .map(({ contactId, email }) => ({ id: contactId, email }));
    sendMessages(ride.shareToken, recipients, 'cancel', alarmId);
    return { status: 200, body: { deliveries: getDeliveries(ride) } };
  }

  function deleteRide(ride: FakeRide): FakeResponse {
    const openAlarms = listOpenAlarms(ride);
    if (openAlarms.length > 0) return createErrorResponse(409, 'alarm_open', { openAlarms });
    Object.assign(ride, { isDeleted: true, points: [], lastRideRequest: null, lastBatch: null });
    return { status: 204 };
  }

  function postTestMessage(body: unknown): FakeResponse {
    const { contact } = testMessageRequestSchema.parse(body);
    sendMessages(null, [contact], 'test');
    const status = unsubscribedAddresses.has(contact.email) ? 'unsubscribed' : 'queued';
    return { status: 202, body: { status } };
  }

  const rideHandlers: Record<string, (ride: FakeRide, body: unknown) => FakeResponse> = {
    'PUT ': putRide,
    'DELETE ': deleteRide,
    'POST /points': postPoints,
    'POST /alarm': postAlarm,
    'POST /alarm/cancel': postCancel,
  };

  function getOrCreateRide(shareToken: string, deviceId: string): FakeRide {
    const ride = rides.get(shareToken) ?? {
      shareToken,
      deviceId,
      isFinished: false,
      isDeleted: false,
      points: [],
      lastRideRequest: null,
      lastBatch: null,
      alarmStatusById: new Map(),
      raisedAlarms: [],
    };
    rides.set(shareToken, ride);
    return ride;
  }

  function routeRequest({ method, path, body, deviceId }: FakeRequest): FakeResponse {
    const [, shareToken, subpath] = /^\/rides\/([^/]+)(.*)$/.exec(path) ?? [];
    const rideHandler = rideHandlers[`${method} ${subpath}`];
    const isTestMessage = method === 'POST' && path === '/test-messages';
    if (!rideHandler && !isTestMessage) return createErrorResponse(404, 'not_found');
    if (!deviceId) return createErrorResponse(401, 'unauthorized');
    if (isTestMessage) return postTestMessage(body);
    const ride = getOrCreateRide(shareToken, deviceId);
    if (ride.deviceId !== deviceId) return createErrorResponse(403, 'forbidden');
    if (ride.isDeleted) return createErrorResponse(410, 'ride_deleted');
    return rideHandler(ride, body);
  }

  function handleRequest(request: FakeRequest): FakeResponse {
    try {
      return routeRequest(request);
    } catch (error) {
      if (error instanceof ZodError) return createErrorResponse(400, 'invalid_request');
      throw error;
    }
  }

  return { rides, messages, unsubscribedAddresses, handleRequest };
}
