import { screen } from '@testing-library/react-native';
import { fillField, getHeading, pressButton } from '../../testing/userActions';
import { A, B, renderPlanner, saveRoute, setOnline, tapMap } from './testing/renderPlanner';

describe('offline', () => {
  test('only saved routes are shown', async () => {
    const app = await renderPlanner([A, B]);
    await saveRoute(app, 'Mill ride');
    await setOnline(app, false);
    expect(screen.getByRole('button', { name: /^Mill ride/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Map')).toBeNull();
  });

  test('the plan is back when the network is', async () => {
    const app = await renderPlanner([A, B]);
    await setOnline(app, false);
    expect(getHeading('No saved routes')).toBeOnTheScreen();
    await setOnline(app, true);
    expect(screen.getByLabelText('Distance: 3.2 km')).toBeOnTheScreen();
  });

  test('a typed route name is kept and can be saved', async () => {
    const app = await renderPlanner([A, B]);
    await pressButton(app, 'Save');
    await fillField(app, 'Route name', 'Mill ride');
    await setOnline(app, false);
    await pressButton(app, 'Save route');
    expect(getHeading('Saved routes')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Mill ride/ })).toBeOnTheScreen();
  });

  test('a typed search is kept', async () => {
    const app = await renderPlanner();
    await pressButton(app, 'Search');
    await fillField(app, 'Search for a place or postal code', 'Oak');
    await setOnline(app, false);
    expect(screen.getByLabelText('Search for a place or postal code')).toHaveDisplayValue('Oak');
  });

  test('a name typed for a saved route is kept when the network returns', async () => {
    const app = await renderPlanner([A, B]);
    await saveRoute(app, 'Mill ride');
    await setOnline(app, false);
    await pressButton(app, 'Options for Mill ride');
    await pressButton(app, 'Rename');
    await fillField(app, 'Route name', 'River ride');
    await setOnline(app, true);
    expect(screen.getByLabelText('Route name')).toHaveDisplayValue('River ride');
  });

  test('a saved route is still marked as saved after an outage', async () => {
    const app = await renderPlanner([A, B]);
    await saveRoute(app, 'Mill ride');
    await setOnline(app, false);
    await setOnline(app, true);
    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  test('a failed request is repeated when the network returns', async () => {
    const app = await renderPlanner([A]);
    app.backend.setMode('refusing');
    await tapMap(app, B);
    await setOnline(app, false);
    app.backend.setMode('online');
    await setOnline(app, true);
    expect(screen.getByLabelText('Distance: 3.2 km')).toBeOnTheScreen();
  });
});
