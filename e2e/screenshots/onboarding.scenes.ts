import { UNDETERMINED_PERMISSIONS } from '../../dev/fakes/permissions';
import { SAMPLE_LANDMARKS } from '../../dev/sampleRegion/landmarks';
import type { Scene } from './scene';

const SEARCH_FIELD = 'Search for a place or postal code';

function createScene(name: string, url?: string, run?: Scene['run']): Scene {
  return {
    name: `onboarding-${name}`,
    seedData: null,
    permissions: UNDETERMINED_PERMISSIONS,
    url,
    run,
  };
}

const searchPostalCode: Scene['run'] = async ({ phone }) => {
  await phone.fill(SEARCH_FIELD, SAMPLE_LANDMARKS.postalCode.code);
  await phone.getByRole('button', new RegExp(SAMPLE_LANDMARKS.postalCode.code)).waitFor();
};

const selectPostalCode: Scene['run'] = async (context) => {
  await searchPostalCode(context);
  await context.phone.tap(new RegExp(SAMPLE_LANDMARKS.postalCode.code));
};

export const scenes: Scene[] = [
  createScene('welcome'),
  createScene('name', '/name', ({ phone }) => phone.fill('Your name', 'Anna')),
  createScene('name-error', '/name', ({ phone }) => phone.tap('Continue')),
  createScene('stable-search', '/first-stable', searchPostalCode),
  createScene('stable-selected', '/first-stable', selectPostalCode),
  createScene('stable-offline', '/first-stable', async ({ phone }) => {
    await phone.setOnline(false);
    await phone.fill(SEARCH_FIELD, SAMPLE_LANDMARKS.postalCode.code);
    await phone.getByRole('button', 'Search again').waitFor();
  }),
  createScene('location', '/location-permission'),
  createScene('notifications', '/notification-permission'),
  createScene('motion', '/motion-permission'),
  createScene('carry-advice', '/carry-advice'),
  createScene('contact', '/first-contact'),
  {
    ...createScene('finish', '/first-stable', async (context) => {
      await selectPostalCode(context);
      await context.phone.tap('This is my stable');
      await context.phone.navigate('/finish');
      await context.phone.getByText(/MB/).waitFor();
    }),
    hasBundledRegion: false,
  },
];
