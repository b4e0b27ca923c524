import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { MAP_COLORS } from '../mapStyle';
import { intersectsBox, type Box } from '../planarGeometry';
import type { TileView } from '../tileView';
import { drawSymbol, type SymbolName } from './symbols';

const HALO_WIDTH_PT = 2.8;
const FONT_FILES = {
  'Manrope Medium': '500Medium/Manrope_500Medium.ttf',
  'Manrope Bold': '700Bold/Manrope_700Bold.ttf',
  'Manrope ExtraBold': '800ExtraBold/Manrope_800ExtraBold.ttf',
};

export interface TextStyle {
  family: keyof typeof FONT_FILES;
  sizePt: number;
  color: string;
}

/** Positions are display points on the world map at the label's zoom. */
export interface Label {
  text?: { value: string; style: TextStyle; x: number; y: number; angleRad: number };
  symbol?: { name: SymbolName; x: number; y: number };
  /** Encloses everything that is drawn. */
  box: Box;
  /** Cover the label more tightly than `box` when it is rotated. */
  collisionBoxes: Box[];
}

for (const [family, file] of Object.entries(FONT_FILES)) {
  const fontPath = createRequire(import.meta.url).resolve(`@expo-google-fonts/manrope/${file}`);
  if (!GlobalFonts.has(family)) GlobalFonts.registerFromPath(fontPath, family);
}
const measuringContext = createCanvas(1, 1).getContext('2d');

function setFont(context: SKRSContext2D, { family, sizePt }: TextStyle): void {
  context.font = `${sizePt}px "${family}"`;
}

/** The size of the text with its halo. */
export function measureText(value: string, style: TextStyle): { width: number; height: number } {
  setFont(measuringContext, style);
  return {
    width: measuringContext.measureText(value).width + HALO_WIDTH_PT,
    height: style.sizePt * 1.2 + HALO_WIDTH_PT,
  };
}

export function overlapsLabel(first: Label, second: Label): boolean {
  return (
    intersectsBox(first.box, second.box) &&
    first.collisionBoxes.some((firstBox) =>
      second.collisionBoxes.some((secondBox) => intersectsBox(firstBox, secondBox)),
    )
  );
}

export function drawLabel({ context, boxPt }: TileView, { text, symbol }: Label): void {
  if (symbol) drawSymbol(context, symbol.name, symbol.x - boxPt.minX, symbol.y - boxPt.minY);
  if (!text) return;
  context.save();
  context.translate(text.x - boxPt.minX, text.y - boxPt.minY);
  context.rotate(text.angleRad);
  setFont(context, text.style);
  context.textAlign = 'center';
  context.lineWidth = HALO_WIDTH_PT;
  context.strokeStyle = MAP_COLORS.halo;
  context.fillStyle = text.style.color;
  const baselineY = text.style.sizePt * 0.35;
  context.strokeText(text.value, 0, baselineY);
  context.fillText(text.value, 0, baselineY);
  context.restore();
}
