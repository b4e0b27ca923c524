import { isClosed, type Box, type Coordinates } from './planarGeometry';

function reverseLine(line: Coordinates): number[] {
  const reversed: number[] = [];
  for (let index = line.length - 2; index >= 0; index -= 2) {
    reversed.push(line[index], line[index + 1]);
  }
  return reversed;
}

const getStartKey = (line: Coordinates) => `${line[0]},${line[1]}`;
const getEndKey = (line: Coordinates) => `${line[line.length - 2]},${line[line.length - 1]}`;

/** Concatenates `lines` that share an endpoint, in either direction, until they close or end. */
export function joinLines(lines: readonly Coordinates[]): number[][] {
  const linesByEndpoint = new Map<string, Coordinates[]>();
  for (const line of lines) {
    if (isClosed(line)) continue;
    for (const key of [getStartKey(line), getEndKey(line)]) {
      linesByEndpoint.set(key, [...(linesByEndpoint.get(key) ?? []), line]);
    }
  }
  const remainingLines = new Set(lines);

  function extendChain(chain: number[]): number[] {
    while (!isClosed(chain)) {
      const endKey = getEndKey(chain);
      const next = linesByEndpoint.get(endKey)?.find((line) => remainingLines.has(line));
      if (!next) break;
      remainingLines.delete(next);
      const oriented = getStartKey(next) === endKey ? next : reverseLine(next);
      for (let index = 2; index < oriented.length; index++) chain.push(oriented[index]);
    }
    return chain;
  }

  const chains: number[][] = [];
  for (const line of remainingLines) {
    remainingLines.delete(line);
    chains.push(extendChain(reverseLine(extendChain(reverseLine(line)))));
  }
  return chains;
}

interface EdgePoint {
  x: number;
  y: number;
  /** Clockwise from the top left corner; each side of the box spans 1. */
  position: number;
  /** Distance from the projected point, negative when that point is outside the box. */
  depth: number;
}

function projectOntoEdge({ minX, minY, maxX, maxY }: Box, x: number, y: number): EdgePoint {
  const clampedX = Math.min(maxX, Math.max(minX, x));
  const clampedY = Math.min(maxY, Math.max(minY, y));
  const fractionX = (clampedX - minX) / (maxX - minX);
  const fractionY = (clampedY - minY) / (maxY - minY);
  return [
    { x: clampedX, y: minY, position: fractionX, depth: y - minY },
    { x: maxX, y: clampedY, position: 1 + fractionY, depth: maxX - x },
    { x: clampedX, y: maxY, position: 3 - fractionX, depth: maxY - y },
    { x: minX, y: clampedY, position: 4 - fractionY, depth: x - minX },
  ].reduce((nearest, candidate) => (candidate.depth < nearest.depth ? candidate : nearest));
}

/**
 * Closes an outline whose other members are missing from the extract. Where the extract's edge
 * cut them off, the ring follows the shorter arc of `extractBox`; a gap inside it is bridged.
 */
export function closeRing(chain: number[], extractBox: Box): number[] {
  if (isClosed(chain)) return chain;
  const [startX, startY] = chain;
  const [endX, endY] = chain.slice(-2);
  const from = projectOntoEdge(extractBox, endX, endY);
  const to = projectOntoEdge(extractBox, startX, startY);
  if (Math.hypot(endX - startX, endY - startY) < from.depth + to.depth) {
    return [...chain, startX, startY];
  }

  const { minX, minY, maxX, maxY } = extractBox;
  const corners = [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
  const direction = (to.position - from.position + 4) % 4 <= 2 ? 1 : -1;
  const getArcLength = (position: number) => ((position - from.position) * direction + 4) % 4;
  const passedCorners = corners
    .map((corner, position) => ({ corner, arcLength: getArcLength(position) }))
    .filter(({ arcLength }) => arcLength < getArcLength(to.position))
    .sort((first, second) => first.arcLength - second.arcLength)
    .flatMap(({ corner }) => corner);
  return [...chain, from.x, from.y, ...passedCorners, to.x, to.y, startX, startY];
}
