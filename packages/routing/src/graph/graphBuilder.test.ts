import { expect, it } from 'vitest';
import { createWay, planTestRoute } from '../testing/testRoutes';

it('does not connect ways that cross without a shared node', () => {
  const ways = [createWay('track', '-900,0 900,0'), createWay('track', '0,-900 0,900')];
  expect(() => planTestRoute(ways, '-900,0 0,900')).toThrow(
    expect.objectContaining({ code: 'no_route' }),
  );
});

it('connects a way to itself where it revisits a node', () => {
  const way = createWay('track', '0,0 500,0 900,0 900,400 500,400 500,0 500,-300');
  expect(planTestRoute([way], '0,0 500,-300').path).toBe('0,0 500,0 500,-300');
});

it('drops a node that a way lists twice in a row', () => {
  const way = createWay('track', '0,0 500,0 500,0 500,300');
  expect(planTestRoute([way], '0,0 500,300').path).toBe('0,0 500,0 500,300');
});

it('ignores a way with a single node', () => {
  const ways = [createWay('track', '0,0 500,0'), createWay('track', '100,5')];
  expect(planTestRoute(ways, '100,5 500,0').path).toBe('100,0 500,0');
});
