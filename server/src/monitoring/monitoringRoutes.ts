import type { FastifyPluginAsync } from 'fastify';
import { sql } from 'kysely';
import { prometheusContentType } from 'prom-client';
import type { ServerContext } from '../context';
import type { Metrics } from './metrics';
import { readServiceStatus } from './serviceStatus';

interface MonitoringOptions {
  context: ServerContext;
  metrics: Metrics;
  regionCount: number;
}

export const monitoringRoutes: FastifyPluginAsync<MonitoringOptions> = async (
  app,
  { context, metrics, regionCount },
) => {
  // An SMTP outage does not fail this check: the server must go on accepting alarms.
  app.get('/health', async (_request, reply) => {
    await sql`select 1`.execute(context.database);
    return reply.header('Cache-Control', 'no-store').send({ status: 'ok', regionCount });
  });

  app.get('/metrics', async (request, reply) => {
    // Metrics are for the private network, so a request that came through the proxy gets none.
    if (request.headers['x-forwarded-for']) return reply.callNotFound();
    const status = await readServiceStatus(context);
    return reply.type(prometheusContentType).send(await metrics.render(status));
  });
};
