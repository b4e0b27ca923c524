import { type MessageType, SECOND_MS } from '@hoofway/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { DeliveryRow } from '../database/schema';
import type { ServiceStatus } from './serviceStatus';

const DURATION_BUCKETS_SEC = [0.005, 0.025, 0.1, 0.25, 1, 5];

const GAUGE_DEFINITIONS: Record<keyof ServiceStatus, { name: string; help: string }> = {
  queuedMessageCount: { name: 'hoofway_queued_messages', help: 'Messages in the outbox' },
  oldestMessageAgeSec: {
    name: 'hoofway_oldest_queued_message_age_seconds',
    help: 'Age of the oldest queued message',
  },
  oldestAlarmAgeSec: {
    name: 'hoofway_oldest_queued_alarm_age_seconds',
    help: 'Age of the oldest queued alarm message',
  },
  failedAlarmCount: {
    name: 'hoofway_failed_alarm_deliveries',
    help: 'Alarm messages of unpurged rides that were refused or over quota',
  },
  watchdogAgeSec: {
    name: 'hoofway_watchdog_age_seconds',
    help: 'Time since any process last ran the watchdog',
  },
};

export interface Metrics {
  countDeliveryOutcome(messageType: MessageType, status: DeliveryRow['status']): void;
  observeResponse(request: FastifyRequest, reply: FastifyReply): Promise<void>;
  /** Prometheus text format. */
  render(status: ServiceStatus): Promise<string>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  const deliveryOutcomes = new Counter({
    name: 'hoofway_delivery_outcomes_total',
    help: 'Deliveries handled by this process; status "queued" is an attempt that will be retried',
    labelNames: ['type', 'status'],
    registers,
  });
  const requestDurations = new Histogram({
    name: 'hoofway_http_request_duration_seconds',
    help: 'Response times of this process',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SEC,
    registers,
  });
  const gauges = Object.entries(GAUGE_DEFINITIONS).map(([key, definition]) => ({
    key: key as keyof ServiceStatus,
    gauge: new Gauge({ ...definition, registers }),
  }));

  return {
    countDeliveryOutcome: (type, status) => deliveryOutcomes.inc({ type, status }),
    async observeResponse({ method, routeOptions }, { statusCode, elapsedTime }) {
      const labels = { method, route: routeOptions.url ?? 'unknown', status: statusCode };
      requestDurations.observe(labels, elapsedTime / SECOND_MS);
    },
    render(status) {
      for (const { key, gauge } of gauges) gauge.set(status[key]);
      return registry.metrics();
    },
  };
}
