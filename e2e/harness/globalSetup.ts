import type { TestProject } from 'vitest/node';
import { buildAssets, removeAssets, type Assets } from './buildAssets';

declare module 'vitest' {
  interface ProvidedContext {
    assets: Assets;
  }
}

export async function setup(project: TestProject) {
  const assets = await buildAssets();
  project.provide('assets', assets);
  return () => removeAssets(assets);
}
