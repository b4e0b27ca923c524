import type {
  AlarmRequest,
  AlarmResponse,
  DeliveriesResponse,
  PointBatch,
  PointBatchResponse,
  RideRequest,
  TestMessageRequest,
} from '@hoofway/core';
import type { HttpClient } from './httpClient';

export type RidesApi = ReturnType<typeof createRidesApi>;

export function createRidesApi({ sendAuthorizedRequest }: HttpClient) {
  function post<Body>(url: string, data: object) {
    return sendAuthorizedRequest<Body>({ method: 'POST', url, data });
  }

  return {
    putRide: (shareToken: string, data: RideRequest) =>
      sendAuthorizedRequest<DeliveriesResponse & { unsubscribedContactIds: string[] }>({
        method: 'PUT',
        url: `/rides/${shareToken}`,
        data,
      }),

    postPoints: (shareToken: string, batch: PointBatch) =>
      post<PointBatchResponse>(`/rides/${shareToken}/points`, batch),

    postAlarm: (shareToken: string, alarm: AlarmRequest) =>
      post<AlarmResponse>(`/rides/${shareToken}/alarm`, alarm),

    postAlarmCancel: (shareToken: string, alarmId: string) =>
      post<DeliveriesResponse>(`/rides/${shareToken}/alarm/cancel`, { alarmId }),

    deleteRide: (shareToken: string) =>
      sendAuthorizedRequest<void>({ method: 'DELETE', url: `/rides/${shareToken}` }),

    postTestMessage: (request: TestMessageRequest) =>
      post<{ status: 'queued' | 'unsubscribed' }>('/test-messages', request),
  };
}
