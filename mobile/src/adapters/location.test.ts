import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { createLocationAdapter } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const COORDS = { latitude: 48.6, longitude: 8.87, accuracy: 5, heading: 90, speed: 2 };
const waitForNextTask = () => new Promise(setImmediate);

function createAdapter(handler = jest.fn()) {
  const adapter = createLocationAdapter();
  adapter.subscribeToTracking(handler);
  const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.lastCall;
  return { adapter, handler, taskName, runTask };
}

beforeEach(() => jest.clearAllMocks());

describe('location adapter', () => {
  it('tracks at 1 Hz in a foreground service, without filter, pause or deferral', async () => {
    const { adapter, taskName } = createAdapter();
    await adapter.startTracking();
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.Fitness,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
    });
  });

  it('converts the locations of a task event to fixes', async () => {
    const { handler, runTask } = createAdapter();
    await runTask({ data: { locations: [{ coords: COORDS, timestamp: 1000.4 }] } });
    expect(handler).toHaveBeenCalledWith([
      { lat: 48.6, lon: 8.87, timestampMs: 1000, acc: 5, headingDeg: 90, speedMps: 2 },
    ]);
  });

  it('reports negative and null measurements as unknown', async () => {
    const { handler, runTask } = createAdapter();
    const coords = { ...COORDS, accuracy: null, heading: -1, speed: -1 };
    await runTask({ data: { locations: [{ coords, timestamp: 1000 }] } });
    expect(handler.mock.lastCall[0]).toMatchObject([
      { acc: null, headingDeg: null, speedMps: null },
    ]);
  });

  it('delivers an empty batch for an error event', async () => {
    const { handler, runTask } = createAdapter();
    await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
    expect(handler).toHaveBeenCalledWith([]);
  });

  it('keeps the task pending while its handler runs', async () => {
    const { runTask } = createAdapter(jest.fn(() => new Promise(() => {})));
    const onSettled = jest.fn();
    runTask({ data: { locations: [] } }).finally(onSettled);
    await waitForNextTask();
    expect(onSettled).not.toHaveBeenCalled();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with isRegistered=%s, stops the task %i times', async (isRegistered, callCount) => {
    jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(isRegistered);
    await createAdapter().adapter.stopTracking();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
  });

  it('removes a position watch that is unsubscribed before it has started', async () => {
    const remove = jest.fn();
    jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });
    createAdapter().adapter.watchPosition(jest.fn())();
    await waitForNextTask();
    expect(remove).toHaveBeenCalled();
  });
});
