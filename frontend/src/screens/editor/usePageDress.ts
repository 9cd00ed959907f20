import { photoRadiusOf } from '@porchlight/common/contracts/look';
import { photoSpaceOf } from '@porchlight/common/rules/photoLayout';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDevice } from '../../contexts/device';

import { useWords } from '../../contexts/words';
import type { PageFont } from '../../device/editor';
import { fontFiles, themeFaces, type Face, type ThemeFaces } from '../../theme/fonts';
import { paletteOf } from '../../theme/palettes';
import { faces } from '../../theme/scales';
import { useColumnWidth } from '../../utils/columnWidth';
import { useEditing, useStandingCommand } from './sessionContext';

const LARGEST_FONT_SCALE = 2;

const cuts: Record<keyof ThemeFaces, Pick<PageFont, 'weight' | 'style'>> = {
  title: { weight: '700', style: 'normal' },
  regular: { weight: '400', style: 'normal' },
  bold: { weight: '700', style: 'normal' },
  italic: { weight: '400', style: 'italic' },
  boldItalic: { weight: '700', style: 'italic' },
};

const plainFaces = { regular: faces.regular, bold: faces.bold };

const familyOf = (name: string, use: keyof ThemeFaces): string =>
  `post-${name}${use === 'title' ? '-title' : ''}`;

function usePageFont(name: string, family: Partial<ThemeFaces>): void {
  const { editor } = useDevice();
  const page = useEditing((state) => state.page);
  useEffect(() => {
    if (!page) return;
    for (const [use, face] of Object.entries(family) as [keyof ThemeFaces, Face][]) {
      editor.fontAddress(fontFiles[face]).then(
        (address) =>
          page.send({ type: 'addFont', font: { ...cuts[use], family: familyOf(name, use), address } }),
        // The page then writes in the system's font.
        () => undefined,
      );
    }
  }, [editor, page, name, family]);
}

/** Keeps the page in the post's theme, the reader's language and the window's size. */
export function usePageDress(): void {
  const { t, language } = useWords();
  const { height, fontScale } = useWindowDimensions();
  const { colours, font, cornerStyle } = useEditing((state) => state.draft.look);
  usePageFont(font, themeFaces[font]);
  usePageFont('plain', plainFaces);
  useStandingCommand({ type: 'setThemeRadius', radius: photoRadiusOf[cornerStyle] });
  useStandingCommand({
    type: 'setWords',
    words: {
      language,
      title: t('editor.title'),
      body: t('editor.body'),
      bodyHint: t('editor.bodyHint'),
      photo: t('editor.photo.name'),
      cover: t('editor.photo.cover'),
      addText: t('editor.photo.addText'),
      cancelUpload: t('editor.photo.cancelUpload'),
      retry: t('general.retry'),
      remove: t('general.remove'),
    },
  });
  useStandingCommand({
    type: 'dress',
    dress: {
      palette: paletteOf(colours),
      families: {
        title: familyOf(font, 'title'),
        text: familyOf(font, 'regular'),
        plain: familyOf('plain', 'regular'),
      },
      fontScale: Math.min(fontScale, LARGEST_FONT_SCALE),
      space: photoSpaceOf(useColumnWidth(), height),
    },
  });
}
