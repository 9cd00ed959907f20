import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import type { Look, ThemeFont } from '@porchlight/common/contracts/look';
import { captionStyleOf } from '@porchlight/common/themes/decor';
import { facesOfFont } from '@porchlight/common/themes/faces';
import type { ZipEntry } from './zip';

const { resolve } = createRequire(import.meta.url);

const fontRule = (family: string, face: string, weight = 'normal', style = 'normal'): string =>
  `@font-face { font-family: ${family}; font-weight: ${weight}; font-style: ${style}; src: url(fonts/${face}.ttf); }\n`;

/** The fonts that an export's pages have used. */
export class ExportFonts {
  private readonly fonts = new Set<ThemeFont>(['roboto']);
  private readonly captionFaces = new Set<string>();

  add(look: Look): void {
    this.fonts.add(look.font);
    this.captionFaces.add(captionStyleOf(look).face);
  }

  /** Declares the families `<font>-title` and `<font>-text`, and each caption's face under its own name. */
  rules(): string {
    const ofFonts = [...this.fonts].flatMap((font) => {
      const { title, regular, bold, italic, boldItalic } = facesOfFont[font];
      return [
        fontRule(`${font}-title`, title, 'bold'),
        fontRule(`${font}-text`, regular),
        fontRule(`${font}-text`, bold, 'bold'),
        fontRule(`${font}-text`, italic, 'normal', 'italic'),
        fontRule(`${font}-text`, boldItalic, 'bold', 'italic'),
      ];
    });
    return [...ofFonts, ...[...this.captionFaces].map((face) => fontRule(face, face))].join('');
  }

  /** The files, with the licences that must travel with them. */
  *entries(): Generator<ZipEntry> {
    const files = new Map<string, string>();
    const faces = [...this.fonts].flatMap((font) => Object.values(facesOfFont[font]));
    for (const face of [...faces, ...this.captionFaces]) {
      const [family = '', ...style] = face.split('_');
      const library = `@expo-google-fonts/${family.replace(/\B(?=[A-Z])/g, '-').toLowerCase()}`;
      files.set(`fonts/${face}.ttf`, `${library}/${style.join('_')}/${face}.ttf`);
      files.set(`fonts/${family} licence.txt`, `${library}/LICENSE_FONT`);
    }
    for (const [path, file] of files) yield { path, content: createReadStream(resolve(file)) };
  }
}
