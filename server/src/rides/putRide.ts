import { type LatLon, type RideRequest, type RideResponse, SECOND_MS } from '@hoofway/core';
import { hasAlarmInState } from '../alarms/alarmStore';
import { findUnsubscribedContacts, getRecipients } from '../contacts/recipients';
import type { Ride } from '../database/schema';
import { createRideContent } from '../messages/messageContent';
import { enqueueRideMessage } from '../outbox/enqueueMessage';
import { listDeliveries } from '../outbox/listDeliveries';
import { addMilliseconds, resolveTimeZone } from '../time';
import type { RideContext } from './rideAccess';
import {
  DEFAULT_HEARTBEAT_TIMEOUT_MIN,
  findOrCreateRide,
  getEndChanges,
  getHeartbeatChanges,
  type RideChanges,
  updateRide,
} from './rideStore';

/** Returns whether the stored route changed. */
async function replaceRoute({ database, tokenHash }: RideContext, points: LatLon[]) {
  const changedRow = await database
    .insertInto('rideRoutes')
    .values({ tokenHash, points: JSON.stringify(points) })
    .onConflict((conflict) =>
      conflict
        .column('tokenHash')
        .doUpdateSet(({ ref }) => ({ points: ref('excluded.points').$castTo<string>() }))
        .whereRef('rideRoutes.points', '!=', 'excluded.points'),
    )
    .returning('tokenHash')
    .executeTakeFirst();
  return changedRow !== undefined;
}

function getReturnTimeChanges({ expectedReturnInSec }: RideRequest, now: Date): RideChanges {
  if (expectedReturnInSec === undefined) return { expectedReturnAt: null, lateNoticeAt: null };
  const expectedReturnAt = addMilliseconds(now, expectedReturnInSec * SECOND_MS);
  // Only a new return time in the future allows a second notice.
  return expectedReturnInSec > 0 ? { expectedReturnAt, lateNoticeAt: null } : { expectedReturnAt };
}

async function getRequestedEndChanges(context: RideContext, ride: Ride, { endedAt }: RideRequest) {
  if (!endedAt) return {};
  const hasOpenAlarm = await hasAlarmInState(context.database, ride.tokenHash, ['open']);
  return getEndChanges(ride, { endedAt: new Date(endedAt), now: context.now, hasOpenAlarm });
}

export async function putRide(context: RideContext, request: RideRequest): Promise<RideResponse> {
  const { database, now } = context;
  const { riderName, contacts, heartbeatTimeoutMin = DEFAULT_HEARTBEAT_TIMEOUT_MIN } = request;
  const startedAt = new Date(request.startedAt);

  const storedRide = await findOrCreateRide(context, { riderName, startedAt });
  const hasRouteChanged = await replaceRoute(context, request.routePoints ?? []);
  const ride = await updateRide(database, storedRide, {
    riderName,
    startedAt,
    heartbeatTimeoutMin,
    timeZone: resolveTimeZone(request.timeZone),
    alarmEnabled: request.alarmEnabled,
    contacts: JSON.stringify(contacts),
    riderPhone: request.riderPhoneE164 ?? null,
    pushToken: request.deviceToken ?? null,
    units: request.units ?? 'km',
    inactivityMin: request.inactivityMin ?? null,
    routeVersion: storedRide.routeVersion + Number(hasRouteChanged),
    ...getHeartbeatChanges(heartbeatTimeoutMin, now),
    ...getReturnTimeChanges(request, now),
    ...(await getRequestedEndChanges(context, storedRide, request)),
  });

  if (!ride.endedAt) {
    const linkContacts = contacts.filter((contact) => contact.getsLiveLink);
    await enqueueRideMessage(context, ride, {
      key: 'link',
      content: createRideContent(context, ride, { type: 'link', occurredAt: startedAt }),
      recipients: await getRecipients(context, linkContacts),
    });
  }

  const unsubscribedContacts = await findUnsubscribedContacts(database, contacts);
  return {
    deliveries: await listDeliveries(database, ride.tokenHash),
    unsubscribedContactIds: unsubscribedContacts.map((contact) => contact.id),
  };
}
