import type { LatLon } from '@hoofway/core';
import type { Locator, Page } from 'playwright-core';
import type { Movement } from '../../dev/preview/rider';
import type { PhoneHandle } from '../../dev/preview/types';
import { selectActiveRide, selectShareLink } from '../../mobile/src/store/rideSelectors';
import type { BatteryStatus, Permissions } from '../../mobile/src/types/adapters';
import type { RidePlan } from '../../mobile/src/types/runtime';

const LONG_PRESS_MS = 1_200;
const MAX_RIDE_DURATION_SEC = 7_200;

type Name = string | RegExp;

/** Operates the app in a page as a rider would, and the simulator around it. */
export class PhoneDriver {
  /** Uncaught exceptions and unhandled rejections of the app. */
  readonly pageErrors: Error[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  /** Runs `callback` in the page. It cannot use variables of the caller other than `argument`. */
  async evaluate<Result, Argument = undefined>(
    callback: (phone: PhoneHandle, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const source = `(${callback})(window.phone, ${JSON.stringify(argument)})`;
    return this.page.evaluate<Awaited<Result>>(source);
  }

  async launch() {
    await this.page.goto('/');
    await this.page.getByRole('button').first().waitFor();
  }

  kill() {
    return this.evaluate((phone) => phone.killApp());
  }

  /** Kills the app and launches it on the data that it had stored. */
  async relaunch() {
    await this.kill();
    await this.evaluate((phone) => phone.saveState());
    await this.launch();
  }

  close() {
    return this.page.context().close();
  }

  /** A sheet comes last in the document, so its controls win over those beneath it. */
  getByRole(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getByText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  tap(buttonName: Name) {
    return this.getByRole('button', buttonName).click();
  }

  longPress(buttonName: Name) {
    return this.getByRole('button', buttonName).click({ delay: LONG_PRESS_MS });
  }

  fill(fieldLabel: Name, text: string) {
    return this.getByRole('textbox', fieldLabel).fill(text);
  }

  /** Taps the button that opens the file picker, and picks a file that contains `text`. */
  async pickFile(buttonName: Name, name: string, text: string) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(buttonName),
    ]);
    await chooser.setFiles({ name, mimeType: 'application/gpx+xml', buffer: Buffer.from(text) });
  }

  navigate(url: string) {
    return this.evaluate(({ router }, href) => router.navigate(href), url);
  }

  /** Starts a ride without the pre-ride checks. */
  async startRide(plan: RidePlan = { type: 'free' }, alarmEnabled = true) {
    await this.evaluate(({ runtime }, options) => runtime.ride.startRide(options), {
      plan,
      alarmEnabled,
    });
    await this.getByRole('button', 'End').waitFor();
  }

  /** Advances the clock while the rider keeps doing what they did. */
  advance(durationSec: number) {
    return this.runWithoutPainting(() =>
      this.evaluate(({ simulator }, seconds) => simulator.advance(seconds), durationSec),
    );
  }

  /** Follows the guidance at a trot (3.6 m/s), or rides straight on without any. */
  ride(durationSec: number) {
    return this.move('route', durationSec);
  }

  rideOffRoute(durationSec: number) {
    return this.move('offRoute', durationSec);
  }

  stayStationary(durationSec: number) {
    return this.move('stationary', durationSec);
  }

  async rideToDestination() {
    await this.setMovement('route');
    await this.advanceUntilStationary();
  }

  async ridePath(points: readonly LatLon[]) {
    await this.evaluate(({ simulator }, path) => simulator.rider.followPath(path), points);
    await this.advanceUntilStationary();
  }

  /** Null: the GPS has no fix. */
  setPosition(position: LatLon | null) {
    return this.evaluate(({ simulator }, point) => {
      simulator.rider.setPosition(point);
      return simulator.advance(1);
    }, position);
  }

  setOnline(isOnline: boolean) {
    return this.evaluate(({ device }, value) => device.network.setOnline(value), isOnline);
  }

  setScreenOn(isOn: boolean) {
    return this.evaluate(({ simulator }, value) => simulator.setScreenOn(value), isOn);
  }

  setPermissions(changes: Partial<Permissions>) {
    return this.evaluate(({ device, runtime }, value) => {
      device.permissions.setPermissions(value);
      return runtime.refreshDeviceStatus();
    }, changes);
  }

  setBatteryStatus(changes: Partial<BatteryStatus>) {
    return this.evaluate(({ device, runtime }, value) => {
      device.battery.setStatus(value);
      return runtime.refreshDeviceStatus();
    }, changes);
  }

  /** Since the latest launch, as are the vibration cues. */
  getSpokenTexts() {
    return this.evaluate(({ device }) => device.outputs.getSpokenTexts());
  }

  getVibrationCues() {
    return this.evaluate(({ device }) => device.outputs.getVibrationCues());
  }

  getRiderPosition() {
    return this.evaluate(({ simulator }) => simulator.rider.getState().position);
  }

  /** A copy of the Redux state, to which the app's selectors apply. */
  getState() {
    return this.evaluate(({ runtime }) => runtime.store.getState());
  }

  async getActiveRide() {
    return selectActiveRide(await this.getState());
  }

  async getShareLink() {
    return selectShareLink(await this.getState());
  }

  /** Opens `url` in another tab of the same size, as a contact would. */
  async openLink(url: string): Promise<Page> {
    const page = await this.page.context().newPage();
    await page.goto(url);
    return page;
  }

  private setMovement(movement: Movement) {
    return this.evaluate(({ simulator }, value) => simulator.rider.setMovement(value), movement);
  }

  private async move(movement: Movement, durationSec: number) {
    await this.setMovement(movement);
    await this.advance(durationSec);
  }

  private advanceUntilStationary() {
    return this.runWithoutPainting(() =>
      this.evaluate(
        ({ simulator }, seconds) => simulator.advanceUntilStationary(seconds),
        MAX_RIDE_DURATION_SEC,
      ),
    );
  }

  /** React still renders each simulated second; painting them would cost as much again. */
  private async runWithoutPainting(operation: () => Promise<void>) {
    const setVisibility = (value: string) =>
      this.page.evaluate((visibility) => {
        document.getElementById('root')!.style.contentVisibility = visibility;
      }, value);
    await setVisibility('hidden');
    await operation();
    await setVisibility('visible');
  }
}
