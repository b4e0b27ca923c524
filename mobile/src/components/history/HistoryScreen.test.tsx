import { getPathLengthM } from '@hoofway/core';
import { act, screen } from '@testing-library/react-native';
import { selectFollowedRoute } from '../../store/rideSelectors';
import { renderApp } from '../../testing/renderApp';
import { renderRide } from '../../testing/renderRide';
import { getHeading, longPressButton, pressButton } from '../../testing/userActions';
import { saveRide } from './testing/saveRide';

function renderHistory(rides, url = '/history') {
  async function prepare({ runtime }) {
    jest.spyOn(runtime.history, 'loadTrack');
    for (const ride of rides) await saveRide(runtime, ride);
  }
  return renderApp({ url, prepare });
}

describe('list', () => {
  const RIDES = [
    { id: 'april', startedAt: '2026-04-29T18:00', pointCount: 21 },
    { id: 'tuesday', startedAt: '2026-05-05T09:00', routeName: 'Mill ride' },
    { id: 'friday', startedAt: '2026-05-08T09:00' },
  ];

  test('the empty state leads to Home', async () => {
    await pressButton(await renderHistory([]), 'Go for a ride');
    expect(screen.getByRole('button', { name: 'Start ride' })).toBeOnTheScreen();
  });

  test('rides are listed newest first under their months', async () => {
    await renderHistory(RIDES);
    expect(
      screen.getAllByRole('button', { name: /ride,/ }).map(({ props }) => props.accessibilityLabel),
    ).toEqual([
      'Morning ride, Friday 8, 09:00, 3.0 km, 30 min',
      'Mill ride, Tuesday 5, 09:00, 3.0 km, 30 min',
      'Evening ride, Wednesday 29, 18:00, 1.0 km, 10 min',
    ]);
    expect(getHeading('May 2026 · 6.0 km')).toBeOnTheScreen();
    expect(getHeading('April 2026 · 1.0 km')).toBeOnTheScreen();
  });

  test('the week card has the totals and a bar per day', async () => {
    await renderHistory(RIDES);
    for (const label of [
      'Distance: 6.0 km',
      'Time: 1:00 h',
      'Rides: 2',
      'Tuesday: 3.0 km',
      'Monday: 0.0 km',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('the week card pages back as far as the first ride', async () => {
    await pressButton(await renderHistory(RIDES), 'Previous week');
    expect(screen.getByLabelText('Distance: 1.0 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });

  test('opening the list reads no full track', async () => {
    const { runtime } = await renderHistory(RIDES);
    expect(runtime.history.loadTrack).not.toHaveBeenCalled();
  });
});

describe('detail', () => {
  async function renderDetail(ride = {}) {
    const app = await renderHistory([ride]);
    await pressButton(app, /^Morning ride/);
    return app;
  }

  test('shows the track and the figures', async () => {
    await renderDetail();
    expect(screen.getByTestId('map-line-track-0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average: 6.0 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gaits: Walk 30 min')).toBeOnTheScreen();
  });

  test('Ride again follows the track', async () => {
    const app = await renderDetail();
    await pressButton(app, 'Ride again');
    expect(getPathLengthM(selectFollowedRoute(app.runtime.store.getState()).points)).toBeCloseTo(
      3_000,
      0,
    );
  });

  test('an export holds every point of the track', async () => {
    const app = await renderDetail();
    await pressButton(app, 'Export as GPX');
    expect(
      JSON.stringify(app.device.outputs.getEntries('shareFile')).match(/<trkpt/g),
    ).toHaveLength(61);
  });

  test('deleting returns to the list without the ride', async () => {
    const app = await renderDetail();
    await pressButton(app, 'Delete ride');
    await pressButton(app, 'Delete for good');
    expect(getHeading('No rides yet')).toBeOnTheScreen();
  });

  test('a failed deletion is reported', async () => {
    const app = await renderDetail();
    app.device.disk.failWrites('storage');
    await pressButton(app, 'Delete ride');
    await pressButton(app, 'Delete for good');
    expect(screen.getByRole('alert')).toHaveTextContent(/didn't work/);
  });

  test('a ride without points says so and cannot be ridden again', async () => {
    await renderDetail({ pointCount: 0 });
    expect(screen.getByRole('alert')).toHaveTextContent(/No position was recorded/);
    expect(screen.getByRole('button', { name: 'Ride again' })).toBeDisabled();
  });

  test('a failed read can be repeated', async () => {
    const app = await renderHistory([{}]);
    const restoreReads = app.device.disk.failReads('sqlite');
    await pressButton(app, /^Morning ride/);
    restoreReads();
    await pressButton(app, 'Try again');
    expect(screen.getByTestId('map-line-track-0')).toBeOnTheScreen();
  });

  test('an unknown id says that the ride is gone', async () => {
    await renderHistory([], '/rides/unknown');
    expect(getHeading('Ride deleted')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  const UNNOTIFIED_TEXT = /contacts haven't been told/;

  test('Done leads to Home', async () => {
    const app = await renderRide();
    await longPressButton(app, 'End');
    expect(getHeading('Ride saved')).toBeOnTheScreen();
    await pressButton(app, 'Done');
    expect(screen.getByRole('button', { name: 'Start ride' })).toBeOnTheScreen();
  });

  test('warns until the server knows that the ride has ended', async () => {
    const app = await renderRide();
    await app.advanceClock();
    act(() => app.device.network.setOnline(false));
    await longPressButton(app, 'End');
    expect(screen.getByText(UNNOTIFIED_TEXT)).toBeOnTheScreen();
    act(() => app.device.network.setOnline(true));
    await app.advanceClock(15_000);
    expect(screen.queryByText(UNNOTIFIED_TEXT)).toBeNull();
  });
});
