import { networkInterfaces } from 'node:os';
import { StartupError } from '../../server/src/startupError';
import { MOBILE_DIRECTORY } from '../paths';
import {
  METRO_PORT,
  printSummary,
  runDevCommand,
  SERVER_PORT,
  startDevServices,
  waitForShutdown,
} from './devServices';
import { spawnExpo } from './expoCommand';

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.LAN_ADDRESS ?? lanInterface?.address;
  if (!address)
    throw new StartupError('No network interface has an IPv4 address; set LAN_ADDRESS.');
  return address;
}

await runDevCommand(async () => {
  const lanAddress = getLanAddress();
  const publicUrl = `http://${lanAddress}:${SERVER_PORT}`;
  const { server, regions } = await startDevServices({ host: lanAddress, publicUrl });
  const metro = spawnExpo(MOBILE_DIRECTORY, ['start', '--dev-client', '--port', `${METRO_PORT}`], {
    HOOFWAY_SERVER_URL: publicUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  });
  printSummary({
    Metro: `http://${lanAddress}:${METRO_PORT}`,
    Inbox: server.inboxUrl,
    API: publicUrl,
    Map: regions.description,
  });

  await waitForShutdown(metro);
  await server.close();
});
