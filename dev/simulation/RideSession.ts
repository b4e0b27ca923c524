import { SECOND_MS, type LatLon, type PlannedRoute, type RouteRequest } from '@hoofway/core';
import { reduceRide, restoreRide, startRide } from '../../mobile/src/lib/ride/engine';
import type {
  RideContext,
  RideEffect,
  RideEvent,
  RideTransition,
} from '../../mobile/src/lib/ride/events';
import { getRideView, type RideView } from '../../mobile/src/lib/ride/rideView';
import type { ActiveRoute, EngineState, PersistedRide } from '../../mobile/src/lib/ride/state';
import { DEFAULT_SETTINGS } from '../../mobile/src/store/settingsSlice';
import type { Fix, RouteDetails, Settings } from '../../mobile/src/types/models';

export interface RideSessionOptions {
  startMs: number;
  route?: RouteDetails;
  /** Default true. */
  alarmEnabled?: boolean;
  settings?: Partial<Settings>;
  /** Answers route requests at once; null stands for no graph and no server. Default: no answer. */
  findRoute?: (request: RouteRequest) => PlannedRoute | null;
  /** Answers each countdown at once with "I'm OK". Default false. */
  confirmsCountdowns?: boolean;
}

export type LoggedEffect<Type = RideEffect['type']> = RideEffect & {
  type: Type;
  elapsedMs: number;
};

/** Runs the ride engine on a simulated clock, without storage or network, and logs its effects. */
export class RideSession {
  readonly effects: LoggedEffect[] = [];
  nowMs: number;
  private readonly options: RideSessionOptions;
  private readonly settings: Settings;
  private readonly track: LatLon[] = [];
  private state: EngineState;
  private storedRoute: ActiveRoute | null = null;
  private alarmCount = 0;

  constructor(options: RideSessionOptions) {
    const { startMs, route = null, alarmEnabled = true, settings } = options;
    this.options = options;
    this.settings = { ...DEFAULT_SETTINGS, ...settings };
    this.nowMs = startMs;
    const transition = startRide({ alarmEnabled, route }, this.createContext());
    this.state = transition.state;
    this.applyTransition(transition);
  }

  get ride(): PersistedRide {
    return this.state.ride;
  }

  get route(): ActiveRoute | null {
    return this.storedRoute;
  }

  get view(): RideView {
    return getRideView(this.ride, this.nowMs);
  }

  getEffects<Type extends RideEffect['type']>(type: Type): LoggedEffect<Type>[] {
    return this.effects.filter((effect): effect is LoggedEffect<Type> => effect.type === type);
  }

  getSpokenTexts(): string[] {
    return this.getEffects('speak').map(({ text }) => text);
  }

  /** Elapsed time of each countdown's start. */
  getCountdownTimesMs(): number[] {
    return this.getEffects('phaseChanged')
      .filter(({ phase }) => phase === 'countdown')
      .map(({ elapsedMs }) => elapsedMs);
  }

  sendEvent(event: RideEvent): void {
    this.applyTransition(reduceRide(this.state, event, this.createContext()));
  }

  /** Advances the clock by `durationMs`, with a tick each second and at the end. */
  advanceTime(durationMs: number): void {
    const endMs = this.nowMs + durationMs;
    while (this.nowMs < endMs) {
      this.nowMs = Math.min(endMs, this.nowMs + SECOND_MS);
      this.sendEvent({ type: 'tick' });
    }
  }

  /** Delivers each fix at its own time, or at once if that has passed, with ticks in any gap. */
  deliverFixes(fixes: readonly Fix[]): void {
    for (const fix of fixes) {
      this.advanceTime(fix.timestampMs - SECOND_MS - this.nowMs);
      this.nowMs = Math.max(this.nowMs, fix.timestampMs);
      this.sendEvent({ type: 'fixes', fixes: [fix] });
    }
  }

  /** Keeps only what the app stores. */
  restartProcess(): void {
    const stored = JSON.parse(JSON.stringify({ ride: this.ride, route: this.storedRoute }));
    this.state = restoreRide(stored.ride, stored.route);
  }

  private createContext(): RideContext {
    return {
      nowMs: this.nowMs,
      settings: this.settings,
      createAlarmId: () => `alarm-${++this.alarmCount}`,
    };
  }

  private applyTransition({ state, effects }: RideTransition): void {
    this.state = state;
    const elapsedMs = this.nowMs - this.options.startMs;
    for (const effect of effects) {
      this.effects.push({ ...effect, elapsedMs });
      if (effect.type === 'storePoint') this.track.push(effect.point);
      if (effect.type === 'storeRoute') this.storedRoute = effect.route;
    }
    for (const effect of effects) this.answerEffect(effect);
  }

  private answerEffect(effect: RideEffect): void {
    const { findRoute, confirmsCountdowns } = this.options;
    if (effect.type === 'findRoute' && findRoute) {
      const { requestId, request } = effect;
      const route = findRoute(request);
      this.sendEvent(
        route
          ? { type: 'routeFound', requestId, route }
          : { type: 'routeNotFound', requestId, track: this.track },
      );
    }
    if (effect.type === 'phaseChanged' && effect.phase === 'countdown' && confirmsCountdowns) {
      this.sendEvent({ type: 'confirmOk', alarmId: null });
    }
  }
}
