import sharp from 'sharp';
import { seededRandom } from './random';
import { lights, scenes } from './scenes';

export type Shot = `${keyof typeof scenes} ${keyof typeof lights}`;

export async function drawPicture(shot: Shot, seed: number, width: number, height: number): Promise<Buffer> {
  const [scene, light] = shot.split(' ') as [keyof typeof scenes, keyof typeof lights];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 1000 1000"
    preserveAspectRatio="xMidYMid slice">${scenes[scene](lights[light], seededRandom(seed))}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
