import { palette } from '@hoofway/core';
import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

/** The mark is drawn in a square of this size around the origin. */
const MARK_SIZE = 100;

// The left half of the shoe, from the toe around the heel and back; the right half mirrors it.
const SHOE_HALF = new Path2D(
  'M0.2 48 C-27 48 -46 29 -46 2 C-46 -13 -41 -25 -35 -34 L-38 -37 Q-40 -40 -37 -42 L-30 -46.5 ' +
    'Q-27 -48 -25 -45.5 L-18.5 -36 Q-17 -33.5 -18.5 -31 C-24 -22 -28.5 -11 -28.5 2 ' +
    'C-28.5 18 -17 28.5 0.2 28.5 Z',
);
const NAIL_HOLES = [
  [-33.5, -17],
  [-37.2, 0],
  [-33.5, 18],
  [-21.5, 32],
];
const NAIL_HOLE_RADIUS = 2.5;

// A dashed trail, as on the map, that winds out through the opening of the shoe to a waypoint.
const TRAIL = new Path2D('M-9 17 C4 16 14 10 12 2 C10 -7 -10 -5 -10 -16 C-10 -21 -7 -25 -4 -28');
const TRAIL_WIDTH = 5.5;
const TRAIL_DASHES = [7.2, 9];
const WAYPOINT = { x: 1, y: -40, radius: 7 };

export interface IconSpecification {
  sizePx: number;
  /** Side of the mark as a fraction of `sizePx`. */
  markFraction: number;
  hasBackground?: boolean;
  /** White on transparent, for the system to tint. */
  isMonochrome?: boolean;
}

function drawShoeHalf(context: SKRSContext2D) {
  const shape = new Path2D(SHOE_HALF);
  for (const [x, y] of NAIL_HOLES) {
    shape.moveTo(x + NAIL_HOLE_RADIUS, y);
    shape.arc(x, y, NAIL_HOLE_RADIUS, 0, 2 * Math.PI);
  }
  context.fill(shape, 'evenodd');
}

function drawTrail(context: SKRSContext2D, color: string) {
  context.strokeStyle = color;
  context.lineWidth = TRAIL_WIDTH;
  context.lineCap = 'round';
  context.setLineDash(TRAIL_DASHES);
  context.stroke(TRAIL);
  context.fillStyle = color;
  context.beginPath();
  context.arc(WAYPOINT.x, WAYPOINT.y, WAYPOINT.radius, 0, 2 * Math.PI);
  context.fill();
}

/** Returns a PNG of the horseshoe and trail mark. */
export function drawIcon({ sizePx, markFraction, hasBackground, isMonochrome }: IconSpecification) {
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');
  if (hasBackground) {
    context.fillStyle = palette.card;
    context.fillRect(0, 0, sizePx, sizePx);
  }

  const scale = (sizePx * markFraction) / MARK_SIZE;
  context.translate(sizePx / 2, sizePx / 2);
  context.scale(scale, scale);
  drawTrail(context, isMonochrome ? 'white' : palette.textPrimary);
  context.fillStyle = isMonochrome ? 'white' : palette.accent;
  drawShoeHalf(context);
  context.scale(-1, 1);
  drawShoeHalf(context);
  return canvas.toBuffer('image/png');
}
