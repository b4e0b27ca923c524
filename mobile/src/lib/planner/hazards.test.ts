import type { Hazard } from '@hoofway/core';
import { pickSeriousHazards, summarizeHazards } from './hazards';

const HAZARDS: Hazard[] = [
  { type: 'gate', atIndex: 1 },
  { type: 'mainRoad', atIndex: 2, lengthM: 100 },
  { type: 'ford', atIndex: 3 },
  { type: 'gate', atIndex: 4 },
  { type: 'mainRoad', atIndex: 5, lengthM: 250 },
];

test('summarizeHazards counts points and adds up stretches, most serious first', () => {
  expect(summarizeHazards(HAZARDS, 'km').map(({ text }) => text)).toEqual([
    '350 m on main roads',
    '1 ford',
    '2 gates',
  ]);
});

test('pickSeriousHazards drops the least serious', () => {
  expect(pickSeriousHazards(HAZARDS, 3).map(({ type }) => type)).toEqual([
    'mainRoad',
    'mainRoad',
    'ford',
  ]);
});
