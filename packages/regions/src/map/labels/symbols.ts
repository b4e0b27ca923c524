import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { MAP_COLORS } from '../mapStyle';

interface SymbolStyle {
  diameterPt: number;
  /** The disc behind the glyph, which has a white rim. */
  discColor: string;
  glyphColor: string;
  /** SVG path data, stroked, on a disc of diameter 20 around the origin. */
  glyph: string;
  glyphWidth: number;
}

const SYMBOL_STYLES = {
  stable: {
    diameterPt: 18,
    discColor: MAP_COLORS.bridleway,
    glyphColor: MAP_COLORS.white,
    glyph: 'M-4.6-4.6H-2.9C-6.4 1-3.6 4.8 0 4.8S6.4 1 2.9-4.6H4.6',
    glyphWidth: 2.3,
  },
  gate: {
    diameterPt: 15,
    discColor: MAP_COLORS.white,
    glyphColor: MAP_COLORS.trackText,
    glyph: 'M-6.4-5V5M6.4-5V5M-6.4-3.2H6.4M-6.4 0H6.4M-6.4 3.2H6.4M-6.4 3.2L6.4-3.2',
    glyphWidth: 1.5,
  },
  barrier: {
    diameterPt: 13,
    discColor: MAP_COLORS.barrier,
    glyphColor: MAP_COLORS.white,
    glyph: 'M-4.6 0H4.6',
    glyphWidth: 3,
  },
  ford: {
    diameterPt: 14,
    discColor: MAP_COLORS.waterText,
    glyphColor: MAP_COLORS.white,
    glyph: 'M-5.4-2.2q1.8-2.4 3.6 0t3.6 0t3.6 0M-5.4 2.4q1.8-2.4 3.6 0t3.6 0t3.6 0',
    glyphWidth: 1.6,
  },
  drinkingWater: {
    diameterPt: 13,
    discColor: '#4B93B8',
    glyphColor: MAP_COLORS.white,
    glyph: 'M0-5.4C2-2.6 3.5-0.8 3.5 1.4A3.5 3.5 0 0 1-3.5 1.4C-3.5-0.8-2-2.6 0-5.4Z',
    glyphWidth: 1.8,
  },
  peak: {
    diameterPt: 11,
    discColor: MAP_COLORS.halo,
    glyphColor: MAP_COLORS.trackText,
    glyph: 'M0-4L4 3H-4ZM0-1V2',
    glyphWidth: 3.4,
  },
} satisfies Record<string, SymbolStyle>;

export type SymbolName = keyof typeof SYMBOL_STYLES;

const RIM_WIDTH_PT = 1;

export function isSymbolName(name: string): name is SymbolName {
  return name in SYMBOL_STYLES;
}

export function getSymbolSizePt(name: SymbolName): number {
  return SYMBOL_STYLES[name].diameterPt + 2 * RIM_WIDTH_PT;
}

export function drawSymbol(context: SKRSContext2D, name: SymbolName, x: number, y: number): void {
  const { diameterPt, discColor, glyphColor, glyph, glyphWidth } = SYMBOL_STYLES[name];
  context.save();
  context.translate(x, y);
  for (const [color, sizePt] of [
    [MAP_COLORS.halo, getSymbolSizePt(name)],
    [discColor, diameterPt],
  ] as const) {
    context.beginPath();
    context.arc(0, 0, sizePt / 2, 0, 2 * Math.PI);
    context.fillStyle = color;
    context.fill();
  }
  context.scale(diameterPt / 20, diameterPt / 20);
  context.strokeStyle = glyphColor;
  context.lineWidth = glyphWidth;
  context.lineCap = 'round';
  context.stroke(new Path2D(glyph));
  context.restore();
}
