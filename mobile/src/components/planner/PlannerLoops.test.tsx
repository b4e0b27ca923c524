import { act, screen } from '@testing-library/react-native';
import { updateSettings } from '../../store/settingsSlice';
import { STABLE } from '../../testing/renderApp';
import { pressButton } from '../../testing/userActions';
import { createRoute } from '../routes/testing/createRoute';
import { getLastRequestBody, renderPlanner } from './testing/renderPlanner';

describe('loops', () => {
  async function renderLoop() {
    const app = await renderPlanner();
    await pressButton(app, 'Loop', 'radio');
    return app;
  }

  test('a loop starts at the stable by default', async () => {
    expect(getLastRequestBody(await renderLoop())).toEqual({
      start: STABLE,
      distanceM: 8_000,
      seed: 1,
    });
  });

  test('the pager shows the next alternative', async () => {
    await pressButton(await renderLoop(), 'Next loop');
    expect(screen.getByLabelText('Distance: 7.6 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next loop' })).toBeDisabled();
  });

  test('other loops are requested with a new seed', async () => {
    const app = await renderLoop();
    await pressButton(app, 'Find other loops');
    expect(getLastRequestBody(app).seed).toBe(2);
  });

  test("the presets follow the rider's units", async () => {
    const app = await renderLoop();
    act(() => void app.runtime.store.dispatch(updateSettings({ units: 'mi' })));
    await pressButton(app, '3 mi', 'radio');
    expect(getLastRequestBody(app).distanceM).toBe(4_828);
  });

  test('a custom length is requested and becomes the selected chip', async () => {
    const app = await renderLoop();
    await pressButton(app, 'Other length');
    await pressButton(app, 'Increase length');
    await pressButton(app, 'Find loops');
    expect(getLastRequestBody(app).distanceM).toBe(9_000);
    expect(screen.getByRole('radio', { name: '9 km' })).toBeChecked();
  });

  test('a loop that misses the target shows its true length and says so', async () => {
    await pressButton(await renderLoop(), '12 km', 'radio');
    expect(screen.getByLabelText('Distance: 8.1 km')).toBeOnTheScreen();
    expect(screen.getByText('3.9 km shorter than the 12 km you asked for.')).toBeOnTheScreen();
  });

  test('Reverse requests the same loops in the opposite direction', async () => {
    const app = await renderLoop();
    await pressButton(app, 'Reverse loop');
    expect(getLastRequestBody(app)).toEqual({
      start: STABLE,
      distanceM: 8_000,
      seed: 1,
      isReversed: true,
    });
  });

  test('Reverse stays on the chosen alternative', async () => {
    const app = await renderLoop();
    await pressButton(app, 'Next loop');
    await pressButton(app, 'Reverse loop');
    expect(screen.getByLabelText('Distance: 7.6 km')).toBeOnTheScreen();
  });

  test('other loops begin with the first alternative', async () => {
    const app = await renderLoop();
    await pressButton(app, 'Next loop');
    await pressButton(app, 'Find other loops');
    expect(screen.getByLabelText('Distance: 8.1 km')).toBeOnTheScreen();
  });

  test('a reversed loop that leaves the original says so', async () => {
    const app = await renderLoop();
    const routes = [createRoute({ distanceM: 8_000, unreversedM: 400 })];
    app.backend.setHandler('POST /loops', () => ({ status: 200, body: { routes } }));
    await pressButton(app, 'Reverse loop');
    expect(screen.getByText(/^Not an exact reverse: 400 m /)).toBeOnTheScreen();
  });
});
