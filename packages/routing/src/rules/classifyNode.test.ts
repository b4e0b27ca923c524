import { expect, it } from 'vitest';
import { classifyNode } from './classifyNode';

const BLOCKING_BARRIERS = [
  'stile',
  'kissing_gate',
  'turnstile',
  'full-height_turnstile',
  'cattle_grid',
  'fence',
  'wall',
  'hedge',
];

it.each(BLOCKING_BARRIERS)('barrier=%s blocks', (barrier) => {
  expect(classifyNode({ barrier, access: 'yes' }).access).toBe('blocked');
});

it.each(BLOCKING_BARRIERS)('barrier=%s passes with horse=yes', (barrier) => {
  expect(classifyNode({ barrier, horse: 'yes' }).access).toBe('allowed');
});

it.each([
  [{ barrier: 'gate', locked: 'yes', horse: 'yes' }, 'blocked'],
  [{ barrier: 'gate', horse: 'no', foot: 'yes' }, 'blocked'],
  [{ barrier: 'gate', access: 'no' }, 'blocked'],
  [{ barrier: 'gate', access: 'no', horse: 'yes' }, 'allowed'],
  [{ barrier: 'gate', access: 'private' }, 'private'],
  [{ barrier: 'gate;stile' }, 'blocked'],
  [{ barrier: 'height_restrictor', maxheight: '2' }, 'blocked'],
])('%j is %s', (tags, access) => {
  expect(classifyNode(tags).access).toBe(access);
});

it.each([
  [{ barrier: 'gate' }, ['gate']],
  [{ barrier: 'lift_gate' }, ['gate']],
  [{ barrier: 'swing_gate' }, ['gate']],
  [{ barrier: 'horse_stile' }, []],
  [{ barrier: 'bollard' }, []],
  [{ ford: 'yes' }, ['ford']],
  [{ railway: 'level_crossing' }, ['levelCrossing']],
])('%j passes at a cost, with the hazards %j', (tags, hazards) => {
  const node = classifyNode(tags);
  expect(node).toMatchObject({ access: 'allowed', hazards });
  expect(node.cost).toBeGreaterThan(0);
});

it.each([{ highway: 'crossing', horse: 'no' }, { ford: 'no' }, { amenity: 'bench' }])(
  '%j has no effect',
  (tags) => expect(classifyNode(tags)).toBeNull(),
);
