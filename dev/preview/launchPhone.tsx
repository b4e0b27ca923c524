import axios from 'axios';
import { router } from 'expo-router';
import { createRoot } from 'react-dom/client';
import { AppRoot } from '../../mobile/src/AppRoot';
import { createRuntime } from '../../mobile/src/lib/runtime/createRuntime';
import { applySeedData } from '../demo/seedData';
import { assembleDevice } from '../fakes/assembleDevice';
import { createFakeClock } from '../fakes/clock';
import { createLeafletMapView } from '../map/createLeafletMapView';
import { installBackButton } from './backButton';
import {
  browserFilePicker,
  createFetchedRegion,
  loadWasmSqlJs,
  waitForMessageTask,
} from './browserAdapters';
import { applyFontScale } from './fontScale';
import { createStateSaver, loadSavedState, type SavedState } from './savedState';
import { createSimulator } from './simulator';
import { applySafeArea, SystemBars } from './SystemBars';
import type { PhoneOptions } from './types';

function createInitialState({ firstLaunch }: PhoneOptions): SavedState {
  const { timeMs, position, permissions } = firstLaunch;
  const rider = { position, headingDeg: 30, movement: 'stationary', gait: 'trot' } as const;
  return { conditions: { timeMs, rider, permissions, isOnline: true }, storedData: {} };
}

function createBrowserDevice(options: PhoneOptions, { conditions, storedData }: SavedState) {
  const { serverUrl, regionArchiveUrl } = options;
  const device = assembleDevice(
    {
      clock: createFakeClock(conditions.timeMs, waitForMessageTask),
      http: axios.getAdapter('xhr'),
      serverUrl,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      permissions: conditions.permissions,
      storedData,
      bundledRegion: regionArchiveUrl ? createFetchedRegion(regionArchiveUrl) : undefined,
      seed: crypto.getRandomValues(new Int32Array(1))[0],
    },
    loadWasmSqlJs,
  );
  device.network.setOnline(conditions.isOnline);
  device.battery.setStatus(conditions.battery ?? {});
  return device;
}

/** Runs the app on fakes in this window. One page load is one launch of the app. */
export async function launchPhone(options: PhoneOptions) {
  const savedState = await loadSavedState();
  const state = savedState ?? createInitialState(options);
  const device = createBrowserDevice(options, state);
  const stateSaver = createStateSaver(device);
  const runtime = createRuntime(device.adapters);
  await runtime.ready;

  const { seedData } = options.firstLaunch;
  if (!savedState && seedData) await applySeedData(seedData, runtime, device.adapters);

  const simulator = createSimulator(device, runtime.store, state.conditions.rider);
  simulator.followStableChanges();
  simulator.emitSensorData();
  simulator.setClockSpeed(options.clockSpeed);
  stateSaver.startAutosave(simulator.rider);

  const pressBackButton = installBackButton();
  applySafeArea(options.model);
  applyFontScale(options.fontScale);
  const MapView = createLeafletMapView(device.adapters.network);
  const adapters = { ...device.adapters, filePicker: browserFilePicker, MapView };
  const root = createRoot(document.getElementById('root')!);
  root.render(
    <>
      <AppRoot adapters={adapters} runtime={runtime} />
      <SystemBars device={device} />
    </>,
  );

  function killApp() {
    device.killApp();
    root.render(<SystemBars device={device} />);
  }

  window.phone = {
    device,
    runtime,
    simulator,
    router,
    pressBackButton,
    killApp,
    saveState: () => stateSaver.saveState(simulator.rider),
    eraseState() {
      killApp();
      return stateSaver.eraseState();
    },
  };
}
