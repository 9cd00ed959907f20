import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { allVariantsOf, readers } from './variants';
import { sceneNames } from './walk';

const FOLDER = resolve(import.meta.dirname, '../../.screens');

export const pictureFile = (scene: string, variant: string) => `${FOLDER}/${variant}/${scene}.png`;

/** Global teardown: writes a page of all the pictures in the folder, those of earlier runs too. */
export default function writeGallery() {
  const variants = Object.keys(readers).flatMap(allVariantsOf);
  const rows = sceneNames.map((scene) => {
    const figures = variants
      .filter(({ name }) => existsSync(pictureFile(scene, name)))
      .map(
        ({ name }) =>
          `<a href="${name}/${scene}.png"><img loading="lazy" alt="" src="${name}/${scene}.png">${name}</a>`,
      );
    return figures.length ? `<h2 id="${scene}">${scene}</h2><section>${figures.join('')}</section>` : '';
  });
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(
    `${FOLDER}/index.html`,
    `<!doctype html><meta charset="utf-8"><title>Porchlight's screens</title>
    <style>
      body { margin: 24px; font: 14px system-ui; background: #dedbd5 }
      section { display: flex; gap: 16px; overflow-x: auto }
      img { display: block; height: 560px; margin-bottom: 4px; border-radius: 12px }
    </style>
    ${rows.join('\n')}`,
  );
  console.log(`Open ${FOLDER}/index.html`);
}
