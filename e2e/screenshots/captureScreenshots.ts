// Usage: npm run screenshots -- [--variant regular|small|large-text]... [name part]...
// Writes screenshots/<variant>/<scene>.png, and screenshots/<scene>.png with all variants.
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import { applyLongestNames, createDemoData } from '../../dev/demo/demoData';
import type { SeedData } from '../../dev/demo/seedData';
import { DEFAULT_START_TIME_MS } from '../../dev/fakes/createFakeDevice';
import { REPOSITORY_DIRECTORY } from '../../dev/paths';
import { PHONE_MODELS } from '../../dev/preview/types';
import { SAMPLE_LANDMARKS } from '../../dev/sampleRegion/landmarks';
import { buildAssets, removeAssets } from '../harness/buildAssets';
import { startEnvironment, type Environment } from '../harness/environment';
import { openPhone } from '../harness/openPhone';
import { createOverview } from './overview';
import type { Scene } from './scene';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const DEVICE_SCALE_FACTOR = 2;
const ANIMATION_DURATION_MS = 500;

const VARIANTS = [
  { name: 'regular', model: PHONE_MODELS.regular, fontScale: 1, hasLongestNames: false },
  { name: 'small', model: PHONE_MODELS.small, fontScale: 1, hasLongestNames: false },
  { name: 'large-text', model: PHONE_MODELS.small, fontScale: 2, hasLongestNames: true },
];
type Variant = (typeof VARIANTS)[number];

async function loadScenes(nameParts: string[]): Promise<Scene[]> {
  const fileNames = await readdir(import.meta.dirname);
  const modules: { scenes: Scene[] }[] = await Promise.all(
    fileNames.filter((name) => name.endsWith('.scenes.ts')).map((name) => import(`./${name}`)),
  );
  const scenes = modules.flatMap((module) => module.scenes);
  if (nameParts.length === 0) return scenes;
  return scenes.filter(({ name }) => nameParts.some((part) => name.includes(part)));
}

/** Runs in the page. A map of a screen beneath the current one has no size; one without a position has no layer. */
function areMapsLoaded(): boolean {
  return [...document.querySelectorAll('.leaflet-container')]
    .filter((map) => map.clientHeight > 0 && map.querySelector('.leaflet-layer'))
    .every(
      (map) =>
        map.querySelector('.leaflet-tile') &&
        !map.querySelector('.leaflet-tile:not(.leaflet-tile-loaded)'),
    );
}

async function waitForRendering(page: Page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(areMapsLoaded);
}

/** A failed scene is reported, and captured as far as it got. */
async function captureScene(
  environment: Environment,
  scene: Scene,
  variant: Variant,
  ordinaryData: SeedData,
): Promise<Buffer> {
  const applyNames = (data: SeedData) => (variant.hasLongestNames ? applyLongestNames(data) : data);
  const phone = await openPhone(environment, {
    ...scene,
    ...variant,
    seedData: scene.seedData === null ? null : applyNames({ ...ordinaryData, ...scene.seedData }),
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
  });
  let page = phone.page;
  try {
    if (scene.url) await phone.navigate(scene.url);
    const context = { phone, demoData: applyNames(ordinaryData), server: environment.server };
    page = (await scene.run?.(context)) ?? page;
    await waitForRendering(page);
    if (phone.pageErrors.length > 0) throw phone.pageErrors[0];
  } catch (error) {
    console.error(`${scene.name} (${variant.name}) failed: ${error}`);
    process.exitCode = 1;
  }
  const screenshot = await page.screenshot();
  await phone.close();
  return screenshot;
}

async function writeImage(relativePath: string, image: Buffer) {
  const filePath = path.join(OUTPUT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, image);
}

async function captureScenes(environment: Environment, scenes: Scene[], variants: Variant[]) {
  const { stable } = SAMPLE_LANDMARKS;
  const demoData = await createDemoData(environment.server.url, stable, DEFAULT_START_TIME_MS);
  for (const scene of scenes) {
    const screenshots = await Promise.all(
      variants.map(async (variant) => {
        const screenshot = await captureScene(environment, scene, variant, demoData);
        await writeImage(`${variant.name}/${scene.name}.png`, screenshot);
        return screenshot;
      }),
    );
    const overview = await createOverview(screenshots, 1 / DEVICE_SCALE_FACTOR);
    await writeImage(`${scene.name}.png`, overview);
    console.log(`screenshots/${scene.name}.png`);
  }
}

const { values, positionals } = parseArgs({
  options: { variant: { type: 'string', multiple: true } },
  allowPositionals: true,
});
const scenes = await loadScenes(positionals);
const variants = VARIANTS.filter(({ name }) => values.variant?.includes(name) ?? true);
if (scenes.length === 0 || variants.length === 0) {
  console.error(`No scene or no variant matches "${process.argv.slice(2).join(' ')}".`);
  process.exit(1);
}

const assets = await buildAssets();
const environment = await startEnvironment(assets);
try {
  await captureScenes(environment, scenes, variants);
} finally {
  await environment.close();
  await removeAssets(assets);
}
