// Draws every icon from the lantern. Run `npm run icons` after changing it.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const NIGHT = '#1F1308';
const lantern = readFileSync('frontend/assets/lantern.svg');

const mark = (size: number, margin = 0, background = '#0000'): ReturnType<typeof sharp> =>
  sharp(lantern, { density: 800 })
    .resize(size - 2 * margin)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background });

await mark(1024, 24, NIGHT).flatten({ background: NIGHT }).toFile('frontend/assets/icon.png');
// Android crops an adaptive icon to its middle two thirds.
await mark(1024, 172).toFile('frontend/assets/adaptive-icon.png');
await mark(512).toFile('frontend/assets/splash.png');
await mark(96).toFile('frontend/assets/favicon.png');
await mark(144).toFile('backend/assets/lantern.png');
