import { DEFAULT_START_TIME_MS } from '../../dev/fakes/createFakeDevice';
import { serveFile, startStaticServer } from '../../dev/preview/staticServer';
import { startDevServer } from '../../dev/server/devServer';
import { launchBrowser } from './browser';
import type { Assets } from './buildAssets';

export type Environment = Awaited<ReturnType<typeof startEnvironment>>;

/** The real server on a temporary database, its SMTP sink, the app's preview and a browser. */
export async function startEnvironment(assets: Assets) {
  const { regionDirectory, watcherDirectory, previewDirectory, regionArchivePath } = assets;
  const browser = await launchBrowser();
  const server = await startDevServer({ regionDirectory, watcherDirectory }).catch(
    async (error) => {
      await browser.close();
      throw error;
    },
  );
  server.clock.advance(DEFAULT_START_TIME_MS - server.clock.now());
  const preview = await startStaticServer(previewDirectory);
  const archive = regionArchivePath ? await serveFile(regionArchivePath) : null;

  return {
    server,
    browser,
    previewUrl: preview.url,
    regionArchiveUrl: archive?.url ?? null,
    async close() {
      await browser.close();
      preview.close();
      archive?.close();
      await server.close();
    },
  };
}
