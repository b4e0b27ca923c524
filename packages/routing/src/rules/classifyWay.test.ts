import { describe, expect, it } from 'vitest';
import { classifyWay } from './classifyWay';

/** Classifies tags written as "highway=track, horse=no". */
function classify(text: string, country = 'DE') {
  const pairs = text.split(', ').map((pair) => pair.split('='));
  return classifyWay(Object.fromEntries(pairs), country);
}

describe('access', () => {
  it.each([
    ['highway=motorway', 'forbidden'],
    ['highway=motorway_link', 'forbidden'],
    ['highway=motorway, horse=yes', 'forbidden'],
    ['highway=primary, motorroad=yes', 'forbidden'],
    ['highway=construction', 'forbidden'],
    ['highway=steps', 'forbidden'],
    ['highway=steps, horse=yes', 'forbidden'],
    ['highway=track, horse=no', 'forbidden'],
    ['highway=bridleway, horse=no', 'forbidden'],
    ['highway=secondary, horse=use_sidepath', 'forbidden'],
    ['highway=track, horse=yes', 'permitted'],
    ['highway=track, horse=designated', 'permitted'],
    ['highway=track, horse=permissive', 'permitted'],
    ['highway=bridleway', 'permitted'],
    ['highway=path, designation=public_bridleway', 'permitted'],
    ['highway=track, designation=restricted_byway', 'permitted'],
    ['highway=track, designation=byway_open_to_all_traffic', 'permitted'],
    ['highway=footway, designation=public_footpath', 'forbidden'],
    ['highway=path, designation=public_footpath', 'forbidden'],
    ['highway=track, designation=public_footpath', 'forbidden'],
    ['highway=track, designation=public_footpath, horse=permissive', 'permitted'],
    ['highway=residential, designation=public_footpath', 'allowed'],
    ['highway=footway', 'forbidden'],
    ['highway=cycleway', 'forbidden'],
    ['highway=pedestrian', 'forbidden'],
    ['highway=footway, access=yes', 'forbidden'],
    ['highway=footway, access=private', 'forbidden'],
    ['highway=cycleway, horse=yes', 'permitted'],
    ['highway=path, foot=designated', 'forbidden'],
    ['highway=path, bicycle=designated', 'forbidden'],
    ['highway=path, foot=designated, horse=yes', 'permitted'],
    ['highway=track, bicycle=designated', 'allowed'],
    ['highway=service, access=private', 'private'],
    ['highway=residential, access=destination', 'private'],
    ['highway=service, access=customers', 'private'],
    ['highway=track, horse=private', 'private'],
    ['highway=track, access=no', 'forbidden'],
    ['highway=track, access=agricultural', 'restricted'],
    ['highway=track, access=forestry', 'restricted'],
    ['highway=track, horse=dismount', 'dismount'],
    ['highway=track, vehicle=no, motor_vehicle=private', 'allowed'],
    ['highway=path, horse_scale=critical, horse=yes', 'forbidden'],
    ['highway=path, horse_scale=dangerous', 'forbidden'],
    ['highway=path, horse_scale=impossible', 'forbidden'],
    ['highway=path, horse_scale=difficult', 'allowed'],
    ['highway=path, sac_scale=demanding_mountain_hiking', 'forbidden'],
    ['highway=path, sac_scale=alpine_hiking', 'forbidden'],
    ['highway=path, sac_scale=mountain_hiking', 'allowed'],
    ['highway=via_ferrata', 'forbidden'],
    ['highway=path, via_ferrata_scale=2', 'forbidden'],
    ['highway=track, maxheight=2.4', 'forbidden'],
    ['highway=track, maxheight=2,4 m', 'forbidden'],
    [`highway=track, maxheight=7'6"`, 'forbidden'],
    [`highway=track, maxheight=8'6"`, 'allowed'],
    ['highway=track, maxheight=2.5', 'allowed'],
    ['highway=track, maxheight=default', 'allowed'],
  ])('%s is %s', (tags, access) => {
    expect(classify(tags).access).toBe(access);
  });

  it.each(['highway=proposed', 'highway=platform', 'building=yes', 'highway=constructor'])(
    '%s is no way',
    (tags) => expect(classify(tags)).toBeNull(),
  );
});

describe('precedence', () => {
  it.each([
    ['horse over designation', 'highway=path, designation=public_bridleway, horse=no', 'forbidden'],
    ['horse over access', 'highway=track, access=no, horse=yes', 'permitted'],
    [
      'designation over access',
      'highway=service, access=private, designation=public_bridleway',
      'permitted',
    ],
    ['access over an unknown horse value', 'highway=track, horse=unknown, access=no', 'forbidden'],
    ['the strictest item of a list', 'highway=track, access=forestry; private', 'private'],
  ])('takes %s', (_, tags, access) => {
    expect(classify(tags).access).toBe(access);
  });

  it('takes access over the country default', () => {
    expect(classify('highway=path, access=permissive', 'GB').access).toBe('allowed');
  });
});

describe('country defaults', () => {
  it.each([
    ['DE', 'allowed', 'allowed'],
    ['CH', 'allowed', 'allowed'],
    ['LI', 'allowed', 'allowed'],
    ['FR', 'allowed', 'allowed'],
    ['SE', 'allowed', 'allowed'],
    ['GB', 'unconfirmed', 'forbidden'],
    ['AT', 'unconfirmed', 'unconfirmed'],
    ['NL', 'unconfirmed', 'unconfirmed'],
  ])('in %s an untagged track is %s and a path %s', (country, trackAccess, pathAccess) => {
    expect(classify('highway=track', country).access).toBe(trackAccess);
    expect(classify('highway=path', country).access).toBe(pathAccess);
  });

  it('penalises an unconfirmed track', () => {
    expect(classify('highway=track', 'AT').costFactor).toBeGreaterThan(
      classify('highway=track', 'DE').costFactor,
    );
  });
});

describe('direction', () => {
  it.each([
    ['highway=residential, oneway=yes', true, false],
    ['highway=residential, oneway=-1', false, true],
    ['highway=residential, oneway=yes, horse=yes', true, false],
    ['highway=residential, junction=roundabout', true, false],
    ['highway=residential, oneway=yes, oneway:horse=no', true, true],
    ['highway=track, oneway=yes', true, true],
    ['highway=bridleway, oneway:horse=yes', true, false],
    ['highway=track, horse:backward=no', true, false],
    ['highway=track, horse:forward=no', false, true],
    ['highway=track, horse=no, horse:forward=yes', true, false],
  ])('%s is open forward: %s, backward: %s', (tags, isOpenForward, isOpenBackward) => {
    expect(classify(tags)).toMatchObject({ isOpenForward, isOpenBackward });
  });
});

describe('conditional access', () => {
  it.each([
    ['access:conditional=no @ (Nov-Mar)', 'no @ (Nov-Mar)'],
    ['horse:conditional=yes @ (Sa; Su); no @ wet', 'yes @ (Sa; Su); no @ wet'],
    ['horse:conditional=yes @ (Apr-Oct)', null],
  ])('%s has the condition %s', (tag, condition) => {
    expect(classify(`highway=track, ${tag}`).condition).toBe(condition);
  });
});

describe('surface', () => {
  it.each([
    ['highway=track', true],
    ['highway=track, tracktype=grade1', false],
    ['highway=track, tracktype=grade1, surface=gravel', true],
    ['highway=track, tracktype=grade4, surface=asphalt', false],
    ['highway=unclassified', false],
    ['highway=unclassified, surface=dirt', true],
  ])('%s is unpaved: %s', (tags, isUnpaved) => {
    expect(classify(tags).isUnpaved).toBe(isUnpaved);
  });
});

describe('cost', () => {
  it.each([
    ['highway=bridleway', 'highway=track'],
    ['highway=track, horse=yes', 'highway=track'],
    ['highway=track', 'highway=track, surface=asphalt'],
    ['highway=track, surface=asphalt', 'highway=unclassified'],
    ['highway=unclassified', 'highway=tertiary'],
    ['highway=tertiary', 'highway=secondary'],
    ['highway=secondary', 'highway=primary'],
    ['highway=primary', 'highway=trunk_link'],
    ['highway=primary, maxspeed=50', 'highway=primary, maxspeed=100'],
    ['highway=primary, maxspeed=50', 'highway=primary, maxspeed=70'],
    ['highway=primary, maxspeed=80', 'highway=primary'],
    ['highway=primary, maxspeed=DE:urban', 'highway=primary, maxspeed=70'],
    ['highway=primary, maxspeed=70', 'highway=primary, maxspeed=50;100'],
    ['highway=tertiary, maxspeed=100', 'highway=secondary, maxspeed=30'],
    ['highway=primary, maxspeed=30 mph', 'highway=primary, maxspeed=60 mph'],
    ['highway=primary, lanes=2', 'highway=primary, lanes=4'],
    ['highway=track', 'highway=track, access=forestry'],
    ['highway=track', 'highway=track, horse=dismount'],
    ['highway=path', 'highway=path, horse_scale=difficult'],
    ['highway=path', 'highway=path, sac_scale=mountain_hiking'],
    ['highway=track', 'highway=track, horse:conditional=no @ wet'],
  ])('%s is cheaper than %s', (cheaperTags, costlierTags) => {
    expect(classify(cheaperTags).costFactor).toBeLessThan(classify(costlierTags).costFactor);
  });

  it.each(['primary', 'tertiary', 'residential'])('horse=yes keeps the cost of %s', (highway) => {
    expect(classify(`highway=${highway}, horse=yes`).costFactor).toBe(
      classify(`highway=${highway}`).costFactor,
    );
  });
});
