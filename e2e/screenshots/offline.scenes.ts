import { SAMPLE_LANDMARKS } from '../../dev/sampleRegion/landmarks';
import type { PhoneDriver } from '../harness/phoneDriver';
import type { Scene } from './scene';

const DOWNLOAD_BUTTON = /^Download about/;
/** The server renders every tile of the area on the first download. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Lets three tile batches through and leaves the next one unanswered, or fails it. */
async function interruptDownload(phone: PhoneDriver, failure: 'stall' | 'abort') {
  let remainingCount = 3;
  await phone.page.route('**/tiles/batches', async (route) => {
    if (remainingCount-- > 0) await route.continue();
    else if (failure === 'abort') await route.abort();
  });
}

async function downloadStableArea(phone: PhoneDriver) {
  await phone.tap(DOWNLOAD_BUTTON);
  await phone.getByRole('button', 'Update').waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
}

function createScene(state: string, run: (phone: PhoneDriver) => Promise<void>): Scene {
  return {
    name: `offline-maps-${state}`,
    url: '/offline-maps',
    seedData: { routes: [], rides: [] },
    hasBundledRegion: false,
    run: ({ phone }) => run(phone),
  };
}

export const scenes: Scene[] = [
  createScene('offer', (phone) => phone.getByRole('button', DOWNLOAD_BUTTON).waitFor()),
  {
    ...createScene('bundled', (phone) => phone.getByRole('button', DOWNLOAD_BUTTON).waitFor()),
    hasBundledRegion: true,
  },
  {
    ...createScene('empty', (phone) => phone.getByRole('heading', 'No maps yet').waitFor()),
    seedData: { stable: null, routes: [], rides: [] },
  },
  {
    ...createScene('outside-coverage', (phone) => phone.getByText('No map to download').waitFor()),
    seedData: { stable: SAMPLE_LANDMARKS.outsideCoverage, routes: [], rides: [] },
  },
  createScene('unreachable', async (phone) => {
    await phone.setOnline(false);
    await phone.getByText("Can't reach Hoofway").waitFor();
  }),
  createScene('downloading', async (phone) => {
    await interruptDownload(phone, 'stall');
    await phone.tap(DOWNLOAD_BUTTON);
    await phone.getByText(/Downloading · [2-9]\d%/).waitFor();
  }),
  createScene('paused', async (phone) => {
    await interruptDownload(phone, 'abort');
    await phone.tap(DOWNLOAD_BUTTON);
    await phone.getByText('Paused').waitFor();
  }),
  { ...createScene('stored', downloadStableArea), hasBundledRegion: true },
  createScene('delete', async (phone) => {
    await downloadStableArea(phone);
    await phone.tap('Delete');
    await phone.getByRole('button', 'Delete map').waitFor();
  }),
  createScene('add-area', async (phone) => {
    await phone.tap('Add an area');
    await phone.fill('Search for a place or postal code', SAMPLE_LANDMARKS.postalCode.placeName);
    await phone.tap(SAMPLE_LANDMARKS.postalCode.placeName);
    await phone.getByRole('button', 'Done').waitFor();
    await phone.getByRole('button', DOWNLOAD_BUTTON).waitFor();
  }),
];
