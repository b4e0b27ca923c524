import type { Scene } from './scene';

export const scenes: Scene[] = [
  { name: 'home' },
  { name: 'home-no-contact', seedData: { contacts: [] } },
  {
    name: 'home-location-denied',
    run: ({ phone }) => phone.setPermissions({ foregroundLocation: 'blocked' }),
  },
  {
    name: 'home-foreground-only',
    run: ({ phone }) => phone.setPermissions({ backgroundLocation: 'blocked' }),
  },
  {
    name: 'home-exact-alarms-denied',
    run: ({ phone }) => phone.setPermissions({ canScheduleExactAlarms: false }),
  },
  { name: 'home-offline', run: ({ phone }) => phone.setOnline(false) },
  { name: 'home-outside-coverage', position: { lat: 40, lon: -4 } },
  {
    name: 'start-without-contact',
    seedData: { contacts: [] },
    run: ({ phone }) => phone.tap('Start ride'),
  },
  {
    name: 'start-location-off',
    async run({ phone }) {
      await phone.setPermissions({ isLocationServiceEnabled: false });
      await phone.tap('Start ride');
    },
  },
  {
    name: 'start-exact-alarms-denied',
    async run({ phone }) {
      await phone.setPermissions({ canScheduleExactAlarms: false });
      await phone.tap('Start ride');
    },
  },
  {
    name: 'start-battery-warning',
    async run({ phone }) {
      await phone.setBatteryStatus({ levelPct: 14, isLowPowerMode: true });
      await phone.tap('Start ride');
    },
  },
];
