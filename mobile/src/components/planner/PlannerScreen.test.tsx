import { offsetPoint } from '@hoofway/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectFollowedRoute } from '../../store/rideSelectors';
import { selectRouteSummaries } from '../../store/routesSlice';
import { fillField, getHeading, pressButton } from '../../testing/userActions';
import { createRoute } from '../routes/testing/createRoute';
import {
  A,
  B,
  C,
  createRefusal,
  getLastRequestBody,
  getSavedNames,
  renderPlanner,
  ROUTE,
  saveRoute,
  tapMap,
} from './testing/renderPlanner';

describe('point to point', () => {
  test('asks for the start and then for the end', async () => {
    const app = await renderPlanner();
    expect(getHeading('Where do you start?')).toBeOnTheScreen();
    await pressButton(app, 'At my stable');
    expect(getHeading('Where to?')).toBeOnTheScreen();
  });

  test('shows the line, figures, way types and hazards of the route', async () => {
    await renderPlanner([A, B]);
    expect(screen.getByTestId('map-line-route').props.points).toEqual(ROUTE.points);
    for (const label of [
      'Distance: 3.2 km',
      'Walk and trot: 25 min',
      'Unpaved: 86 %',
      'Way types: Track 2.8 km, Lane 400 m',
      'Hazards: 1 road crossing, 1 gate',
      'Gate',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getAllByText(/Signs on the ground win/)).toHaveLength(1);
  });

  test('arrows show the riding direction', async () => {
    await renderPlanner([A, B]);
    expect(screen.getAllByLabelText('Riding direction: north')).toHaveLength(4);
  });

  test('a point that the route does not reach gets a dashed connector and a notice', async () => {
    const end = offsetPoint(ROUTE.points.at(-1), 300, 0);
    await renderPlanner([ROUTE.points[0], end]);
    expect(screen.getByTestId('map-line-connector-0').props).toMatchObject({
      points: [ROUTE.points.at(-1), end],
      dashPattern: expect.any(Array),
    });
    expect(screen.getByText(/Ends 300 m short of your point/)).toBeOnTheScreen();
  });

  test('lists where each hazard is', async () => {
    const app = await renderPlanner([A, B]);
    await pressButton(app, /^Hazards/);
    expect(screen.getByText('At 2.0 km · B 28')).toBeOnTheScreen();
  });

  test('a third tap turns the end into a waypoint', async () => {
    const app = await renderPlanner([A, B, C]);
    expect(getLastRequestBody(app)).toEqual({ start: A, waypoints: [B], end: C });
  });

  test('an eleventh waypoint is refused with the reason', async () => {
    const app = await renderPlanner([...Array(12).fill(A), B]);
    expect(getLastRequestBody(app)).toEqual({ start: A, waypoints: Array(10).fill(A), end: A });
    expect(screen.getByText(/at most 10 waypoints/)).toBeOnTheScreen();
  });

  test('dragging a marker moves its point', async () => {
    const app = await renderPlanner([A, B]);
    fireEvent(screen.getByLabelText('End point'), 'markerDragEnd', C);
    await app.advanceClock();
    expect(getLastRequestBody(app).end).toEqual(C);
  });

  test('a waypoint is removed through its marker', async () => {
    const app = await renderPlanner([A, B, C]);
    await pressButton(app, 'Waypoint 1');
    await pressButton(app, 'Remove point');
    expect(getLastRequestBody(app)).toEqual({ start: A, waypoints: [], end: C });
  });

  test('a waypoint is inserted before a point', async () => {
    const app = await renderPlanner([A, C]);
    await pressButton(app, 'End point');
    await pressButton(app, 'Add a waypoint before it');
    await tapMap(app, B);
    expect(getLastRequestBody(app)).toEqual({ start: A, waypoints: [B], end: C });
  });

  test('Reverse swaps start and end', async () => {
    const app = await renderPlanner([A, B]);
    await pressButton(app, 'Reverse route');
    expect(getLastRequestBody(app)).toMatchObject({ start: B, end: A });
  });

  test('a search result becomes the next point', async () => {
    const app = await renderPlanner([A]);
    const place = { ...C, name: 'Oakley', description: 'Village', placeType: 'settlement' };
    app.backend.setHandler('GET /places', () => ({ status: 200, body: { places: [place] } }));
    await pressButton(app, 'Search');
    await fillField(app, 'Search for a place or postal code', 'Oak');
    await screen.findByRole('button', { name: 'Oakley' });
    await pressButton(app, 'Oakley');
    expect(getLastRequestBody(app).end).toEqual(C);
  });

  test('the route cannot be started while it is being planned', async () => {
    await renderPlanner([A, B], () => new Promise(() => {}));
    expect(screen.getByRole('progressbar', { name: 'Planning the route' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start ride' })).toBeDisabled();
  });

  test('a slow response does not replace a newer one', async () => {
    const resolvers = [];
    const app = await renderPlanner(
      [A, B, C],
      () => new Promise((resolve) => resolvers.push(resolve)),
    );
    resolvers[1]({ status: 200, body: createRoute({ distanceM: 5_000 }) });
    await app.advanceClock();
    resolvers[0]({ status: 200, body: ROUTE });
    await app.advanceClock();
    expect(screen.getByLabelText('Distance: 5.0 km')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('Save stores the route under its name', async () => {
    const app = await renderPlanner([A, B]);
    await saveRoute(app, ' Mill ride ');
    expect(getSavedNames(app)).toEqual(['Mill ride']);
    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  test("Save stores the rider's start and end with the route", async () => {
    const app = await renderPlanner([A, B]);
    await saveRoute(app, 'Mill ride');
    const [{ id }] = selectRouteSummaries(app.runtime.store.getState());
    const { requestedEndpoints } = await app.runtime.routes.loadRoute(id);
    expect(requestedEndpoints).toEqual({ start: A, end: B });
  });

  test('a blank name gets an inline error and saves nothing', async () => {
    const app = await renderPlanner([A, B]);
    await saveRoute(app, ' ');
    expect(screen.getByRole('alert')).toHaveTextContent('Give the route a name.');
    expect(getSavedNames(app)).toEqual([]);
  });

  test('a failed save is reported and keeps the name', async () => {
    const app = await renderPlanner([A, B]);
    app.device.disk.failWrites('sqlite');
    await saveRoute(app, 'Mill ride');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
    expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Mill ride');
  });

  test('Start ride follows the route', async () => {
    const app = await renderPlanner([A, B]);
    await pressButton(app, 'Start ride');
    expect(selectFollowedRoute(app.runtime.store.getState()).points).toEqual(ROUTE.points);
  });

  test('Undo restores a deleted unsaved route', async () => {
    const app = await renderPlanner([A, B]);
    await pressButton(app, 'Delete route');
    expect(screen.queryByTestId('map-line-route')).toBeNull();
    await pressButton(app, 'Undo');
    expect(screen.getByTestId('map-line-route')).toBeOnTheScreen();
  });

  test('deleting a saved route asks first', async () => {
    const app = await renderPlanner([A, B]);
    await saveRoute(app, 'Mill ride');
    await pressButton(app, 'Delete route');
    expect(getSavedNames(app)).toEqual(['Mill ride']);
    await app.user.press(screen.getAllByRole('button', { name: 'Delete route' }).at(-1));
    await app.advanceClock();
    expect(getSavedNames(app)).toEqual([]);
  });
});

describe('failures', () => {
  test.each([
    [422, 'outside_coverage', /no riding map for the end/],
    [422, 'no_nearby_way', /no way open to horses near the end/],
    [422, 'no_route', /connects the end with/],
    [429, 'rate_limited', /Wait a minute/],
    [400, 'invalid_input', /refused these points/],
  ])('%i %s is explained', async (status, code, expectedText) => {
    await renderPlanner([A, B], createRefusal(status, code, 1));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a route without length cannot be started', async () => {
    await renderPlanner([A, A], () => ({ status: 200, body: createRoute({ distanceM: 0 }) }));
    expect(getHeading('Start and end are the same place')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start ride' })).toBeNull();
  });

  test('Try again repeats the request after a server failure', async () => {
    const app = await renderPlanner([A]);
    app.backend.setMode('refusing');
    await tapMap(app, B);
    expect(getHeading("Can't reach the planner")).toBeOnTheScreen();
    app.backend.setMode('online');
    await pressButton(app, 'Try again');
    expect(screen.getByLabelText('Distance: 3.2 km')).toBeOnTheScreen();
  });
});

describe('position', () => {
  test('"Where I am" starts the plan at the newest fix', async () => {
    const app = await renderPlanner();
    await act(() => app.device.location.emitPosition(A));
    await act(() => app.device.location.emitPosition(B));
    await pressButton(app, 'Where I am');
    await tapMap(app, C);
    expect(getLastRequestBody(app).start).toEqual(B);
  });

  test('a fix does not re-render the panel', async () => {
    const app = await renderPlanner([A, B]);
    await act(() => app.device.location.emitPosition(A));
    const getSaveProps = () => screen.getByRole('button', { name: 'Save' }).props;
    const propsBefore = getSaveProps();
    await act(() => app.device.location.emitPosition(B));
    expect(getSaveProps()).toBe(propsBefore);
  });
});
