// Writes the app's icons and sounds to mobile/assets. The output is committed.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { drawIcon } from '../assets/drawIcon';
import { synthesizeTone } from '../assets/synthesizeTone';
import { MOBILE_DIRECTORY } from '../paths';

const ASSET_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets');
// Android masks an adaptive icon to as little as its central 61%.
const ADAPTIVE_ICON = { sizePx: 1024, markFraction: 0.48 };

const assets = {
  'icon.png': drawIcon({ sizePx: 1024, markFraction: 0.7, hasBackground: true }),
  'adaptive-icon.png': drawIcon(ADAPTIVE_ICON),
  'adaptive-icon-monochrome.png': drawIcon({ ...ADAPTIVE_ICON, isMonochrome: true }),
  'splash-icon.png': drawIcon({ sizePx: 1024, markFraction: 0.8 }),
  'notification-icon.png': drawIcon({ sizePx: 96, markFraction: 0.92, isMonochrome: true }),
  // Android resource names allow no hyphen. iOS plays notification sounds of under 30 s only.
  'countdown_tone.wav': synthesizeTone(1, 0),
  'countdown_notification.wav': synthesizeTone(25, 9),
};

await mkdir(ASSET_DIRECTORY, { recursive: true });
for (const [name, bytes] of Object.entries(assets)) {
  await writeFile(path.join(ASSET_DIRECTORY, name), bytes);
  console.log(`mobile/assets/${name}`);
}
