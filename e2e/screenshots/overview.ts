import { createCanvas, loadImage } from '@napi-rs/canvas';

const GAP_PX = 16;
const BACKGROUND_COLOR = '#555555';

/** Joins PNG images side by side, each multiplied by `scale`. */
export async function createOverview(screenshots: Buffer[], scale: number): Promise<Buffer> {
  const images = await Promise.all(screenshots.map((screenshot) => loadImage(screenshot)));
  const width = images.reduce((sum, image) => sum + image.width * scale + GAP_PX, -GAP_PX);
  const height = Math.max(...images.map((image) => image.height * scale));
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, width, height);

  let left = 0;
  for (const image of images) {
    context.drawImage(image, left, 0, image.width * scale, image.height * scale);
    left += image.width * scale + GAP_PX;
  }
  return canvas.encode('png');
}
