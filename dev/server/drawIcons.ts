// Draws every icon from the lantern. Run `npm run icons` after changing it.
import { readFileSync, writeFileSync } from 'node:fs';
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

const SITE = 'frontend/public';
const svg = (width: number, height: number, shapes: string): Buffer =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`);

writeFileSync(`${SITE}/lantern.svg`, lantern);
await mark(192).toFile(`${SITE}/icon-192.png`);
await mark(512).toFile(`${SITE}/icon-512.png`);
await mark(512, 32, NIGHT).flatten({ background: NIGHT }).toFile(`${SITE}/icon-maskable.png`);
await mark(180, 4, NIGHT).flatten({ background: NIGHT }).toFile(`${SITE}/apple-touch-icon.png`);

const dot = svg(96, 96, '<circle cx="73" cy="23" r="20" fill="#E5283F" stroke="#FFF" stroke-width="5"/>');
await mark(96)
  .composite([{ input: dot }])
  .toFile(`${SITE}/favicon-unread.png`);

// Chat apps may crop a link's picture to its middle square. It has no words but the name, so it suits any language.
const porch = svg(
  1200,
  630,
  `<radialGradient id="glow">
    <stop stop-color="#FFA640" stop-opacity=".75"/>
    <stop offset=".45" stop-color="#E56A00" stop-opacity=".22"/>
    <stop offset="1" stop-color="#E56A00" stop-opacity="0"/>
  </radialGradient>
  <rect width="1200" height="630" fill="${NIGHT}"/>
  <circle cx="600" cy="245" r="480" fill="url(#glow)"/>`,
);
const name = await sharp({
  text: {
    text: '<span foreground="#FFF6E0">Porchlight</span>',
    font: 'Prompt SemiBold 96',
    fontfile: 'node_modules/@expo-google-fonts/prompt/600SemiBold/Prompt_600SemiBold.ttf',
    rgba: true,
  },
})
  .png()
  .toBuffer({ resolveWithObject: true });
await sharp(porch)
  .composite([
    { input: await mark(300).toBuffer(), left: 450, top: 95 },
    { input: name.data, left: Math.round(600 - name.info.width / 2), top: 450 },
  ])
  .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
  .toFile(`${SITE}/link-preview.jpg`);
