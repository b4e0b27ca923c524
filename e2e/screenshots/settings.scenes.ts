import type { Scene } from './scene';

function createScrolledScene(name: string, text: string): Scene {
  return {
    name,
    url: '/settings',
    run: ({ phone }) => phone.getByText(text).evaluate((element) => void element.scrollIntoView()),
  };
}

export const scenes: Scene[] = [
  { name: 'settings', url: '/settings' },
  createScrolledScene('settings-alarm', 'Time still'),
  createScrolledScene('settings-guidance', 'Guidance'),
  createScrolledScene('settings-about', 'Units'),
  { name: 'settings-profile', url: '/settings', run: ({ phone }) => phone.tap(/^Anna/) },
  { name: 'settings-signals', url: '/settings', run: ({ phone }) => phone.tap('Try the signals') },
  {
    name: 'settings-delete-all',
    url: '/settings',
    run: ({ phone }) => phone.tap('Delete all my data'),
  },
  {
    name: 'settings-write-failure',
    url: '/settings',
    async run({ phone }) {
      await phone.evaluate(({ device }) => void device.disk.failWrites());
      await phone.tap('Increase time still');
      await phone.getByRole('button', 'Try again').scrollIntoViewIfNeeded();
    },
  },
  { name: 'settings-stable', url: '/stable' },
  { name: 'settings-privacy', url: '/privacy' },
  { name: 'settings-credits', url: '/credits' },
  { name: 'contacts', url: '/contacts' },
  { name: 'contacts-empty', url: '/contacts', seedData: { contacts: [] } },
  { name: 'contacts-edit', url: '/contacts', run: ({ phone }) => phone.tap(/^Edit /) },
  { name: 'contacts-delete', url: '/contacts', run: ({ phone }) => phone.tap(/^Delete /) },
  {
    name: 'contacts-discard',
    url: '/contacts',
    async run({ phone }) {
      await phone.tap('Add contact');
      await phone.fill('Name', 'Tom');
      await phone.tap('Close');
    },
  },
  {
    name: 'contacts-invalid',
    url: '/contacts',
    async run({ phone }) {
      await phone.tap('Add contact');
      await phone.fill('Name', 'Tom');
      await phone.fill('Phone number', '12345');
      await phone.tap('Save contact');
    },
  },
  {
    name: 'contacts-test-failed',
    url: '/contacts',
    async run({ phone }) {
      await phone.setOnline(false);
      await phone.tap('Send a test');
      await phone.getByText(/can't be reached/).scrollIntoViewIfNeeded();
    },
  },
];
