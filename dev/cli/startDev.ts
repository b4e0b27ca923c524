import type { PanelConfig } from '../panel/types';
import { DEV_DIRECTORY } from '../paths';
import { ensureSampleArchive } from '../preview/sampleArchive';
import { serveFile } from '../preview/staticServer';
import {
  METRO_PORT,
  printSummary,
  runDevCommand,
  startDevServices,
  waitForShutdown,
  waitUntilMetroAnswers,
} from './devServices';
import { spawnExpo } from './expoCommand';

await runDevCommand(async () => {
  const { server, regions } = await startDevServices({});
  const archive = regions.isSample ? await serveFile(await ensureSampleArchive()) : null;
  const panelConfig: PanelConfig = {
    serverUrl: server.url,
    inboxUrl: server.inboxUrl,
    regionArchiveUrl: archive?.url ?? null,
    startPosition: regions.startPosition,
  };
  const metro = spawnExpo(DEV_DIRECTORY, ['start', '--localhost', '--port', `${METRO_PORT}`], {
    EXPO_PUBLIC_PANEL_CONFIG: JSON.stringify(panelConfig),
    // No interactive menu, DevTools download or Bonjour advertising.
    EXPO_UNSTABLE_HEADLESS: '1',
  });
  const shutdown = waitForShutdown(metro);
  if (await waitUntilMetroAnswers(metro)) {
    printSummary({
      App: `http://localhost:${METRO_PORT}`,
      Inbox: server.inboxUrl,
      API: server.url,
      Map: regions.description,
    });
  }

  await shutdown;
  archive?.close();
  await server.close();
});
