import { MAX_WAYPOINT_COUNT, offsetPoint, type LatLon } from '@hoofway/core';
import { tapMapAt } from '../../dev/map/mapDriver';
import { SAMPLE_LANDMARKS } from '../../dev/sampleRegion/landmarks';
import type { PhoneDriver } from '../harness/phoneDriver';
import type { Scene, SceneContext } from './scene';

const { stable, parallelTrack, besideSteps, outsideCoverage } = SAMPLE_LANDMARKS;
const ROUTE_POINTS = [stable, parallelTrack.trackMidpoint, besideSteps.end];
/** About 280 m from the nearest way. */
const FIELD_POINT = offsetPoint(stable, 400, -1_000);

async function tapPoints(phone: PhoneDriver, points: LatLon[]) {
  await phone.getByRole('heading', 'Where do you start?').waitFor();
  for (const point of points) await tapMapAt(phone.page, point);
}

function waitForFigures(phone: PhoneDriver) {
  return phone.getByRole('group', /^Distance/).waitFor();
}

async function planRoute({ phone }: SceneContext) {
  await tapPoints(phone, ROUTE_POINTS);
  await waitForFigures(phone);
}

async function planLoop({ phone }: SceneContext) {
  await phone.getByRole('radio', 'Loop').click();
  await waitForFigures(phone);
}

async function planRouteIntoField({ phone }: SceneContext) {
  await tapPoints(phone, [stable, FIELD_POINT]);
  await phone.getByText(/short of your point/).waitFor();
}

async function reverseLoop(context: SceneContext) {
  await planLoop(context);
  await context.phone.tap('Reverse loop');
  await waitForFigures(context.phone);
}

const plannerScenes: Scene[] = [
  { name: 'planner-empty' },
  { name: 'planner-start-set', run: ({ phone }) => tapPoints(phone, [parallelTrack.start]) },
  { name: 'planner-route', run: planRoute },
  { name: 'planner-gap', run: planRouteIntoField },
  {
    name: 'planner-gap-saved-route',
    async run(context) {
      await planRouteIntoField(context);
      await context.phone.tap('Save');
      await context.phone.fill('Route name', 'To the summer field');
      await context.phone.tap('Save route');
      await context.phone.getByRole('button', 'Saved').waitFor();
      await context.phone.navigate('/routes');
      await context.phone.tap(/^To the summer field/);
      await waitForFigures(context.phone);
    },
  },
  { name: 'planner-loop', run: planLoop },
  { name: 'planner-loop-reversed', run: reverseLoop },
  {
    name: 'planner-loop-off-target',
    async run(context) {
      await planLoop(context);
      await context.phone.tap('Other length');
      for (let length = 8; length > 1; length--) await context.phone.tap('Decrease length');
      await context.phone.tap('Find loops');
      await context.phone.getByText(/you asked for/).waitFor();
    },
  },
  {
    name: 'planner-loop-length',
    async run(context) {
      await planLoop(context);
      await context.phone.tap('Other length');
    },
  },
  {
    name: 'planner-hazards',
    async run(context) {
      await planRoute(context);
      await context.phone.tap(/^Hazards/);
    },
  },
  {
    name: 'planner-point-options',
    async run(context) {
      await planRoute(context);
      await context.phone.tap('End point');
    },
  },
  {
    name: 'planner-waypoint-limit',
    async run({ phone, demoData }) {
      const { points } = demoData.routes[0].route;
      const pointCount = MAX_WAYPOINT_COUNT + 2;
      const getPoint = (index: number) => points[Math.floor((index * points.length) / pointCount)];
      await tapPoints(
        phone,
        Array.from({ length: pointCount }, (_, index) => getPoint(index)),
      );
      await waitForFigures(phone);
    },
  },
  {
    name: 'planner-name-error',
    async run(context) {
      await planRoute(context);
      await context.phone.tap('Save');
      await context.phone.fill('Route name', '');
      await context.phone.tap('Save route');
    },
  },
  {
    name: 'planner-saved',
    async run(context) {
      await planLoop(context);
      await context.phone.tap('Save');
      await context.phone.fill('Route name', context.demoData.routes[1].name);
      await context.phone.tap('Save route');
      await context.phone.getByRole('button', 'Saved').waitFor();
    },
  },
  {
    name: 'planner-loading',
    async run({ phone }) {
      await phone.page.route('**/routes', () => {});
      await tapPoints(phone, ROUTE_POINTS);
    },
  },
  {
    name: 'planner-outside-coverage',
    async run({ phone }) {
      await tapPoints(phone, [stable, outsideCoverage]);
      await phone.getByRole('heading', 'Outside the map').waitFor();
    },
  },
  {
    name: 'planner-unreachable',
    async run({ phone }) {
      await phone.page.route('**/routes', (route) => route.abort());
      await tapPoints(phone, ROUTE_POINTS);
      await phone.getByRole('button', 'Try again').waitFor();
    },
  },
  {
    name: 'planner-offline-naming',
    async run(context) {
      await planRoute(context);
      await context.phone.tap('Save');
      await context.phone.fill('Route name', 'Down to the riv');
      await context.phone.setOnline(false);
    },
  },
  { name: 'planner-offline', run: ({ phone }) => phone.setOnline(false) },
  {
    name: 'planner-offline-empty',
    seedData: { routes: [], rides: [] },
    run: ({ phone }) => phone.setOnline(false),
  },
];

export const scenes = plannerScenes.map((scene) => ({ url: '/planner', ...scene }));
