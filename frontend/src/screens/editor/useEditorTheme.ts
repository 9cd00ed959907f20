import { photoRadiusOf } from '@porchlight/common/contracts/look';
import { lookOf } from '@porchlight/common/contracts/themes';
import { photoSpaceOf } from '@porchlight/common/rules/photoLayout';
import { builtInLook } from '@porchlight/common/themes/builtIn';
import { captionStyleOf, decorOf } from '@porchlight/common/themes/decor';
import isEqual from 'fast-deep-equal';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDevice } from '../../contexts/device';
import type { PageFont } from '../../device/editor';
import { usePost } from '../../services/posts';
import { useMyThemes } from '../../services/themes';
import { fontFiles, themeFaces, type Face, type ThemeFaces } from '../../theme/fonts';
import { paletteOf } from '../../theme/palettes';
import { faces } from '../../theme/scales';
import { useColumnWidth } from '../../utils/layout';
import { useDraftSession, useEditing, useSyncedCommand } from './sessionContext';

const MAX_FONT_SCALE = 2;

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
export function useEditorTheme(): void {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { height, fontScale } = useWindowDimensions();
  const look = useEditing((state) => state.draft.look);
  const { colours, font, cornerStyle } = look;
  const captionFace = useEditing((state) => captionStyleOf(state.draft.look).face);
  const captionFaces = useMemo(() => ({ regular: captionFace }), [captionFace]);
  usePageFont(captionFace, captionFaces);
  const isPart = useEditing(({ draft }) => !!draft.partOf);
  usePageFont(font, themeFaces[font]);
  usePageFont('plain', plainFaces);
  useSyncedCommand({ type: 'setThemeRadius', radius: photoRadiusOf[cornerStyle] });
  useSyncedCommand({
    type: 'setLabels',
    words: {
      language,
      title: t('editor.title'),
      body: t('editor.body'),
      bodyHint: t('editor.bodyHint'),
      photo: t('editor.photo.name'),
      cover: t('editor.photo.cover'),
      addText: t('editor.photo.addText'),
      small: t('editor.photo.small'),
      medium: t('editor.photo.medium'),
      full: t('editor.photo.full'),
      corners: t('editor.photo.cornersShort'),
      top: t('editor.photo.top'),
      cancelUpload: t('editor.photo.cancelUpload'),
      retry: t('general.retry'),
      remove: t('general.remove'),
    },
  });
  useSyncedCommand({
    type: 'setTheme',
    theme: {
      look: isPart ? { ...look, decor: { ...decorOf(look), opening: 'plain' } } : look,
      palette: paletteOf(colours),
      families: {
        title: familyOf(font, 'title'),
        text: familyOf(font, 'regular'),
        caption: familyOf(captionFace, 'regular'),
        plain: familyOf('plain', 'regular'),
      },
      fontScale: Math.min(fontScale, MAX_FONT_SCALE),
      space: photoSpaceOf(useColumnWidth(), height),
    },
  });
}

/** Readers get a theme as it is on publishing, so the draft follows it. An edit keeps its post's own copy. */
export function useFreshTheme(): void {
  const session = useDraftSession();
  const themeId = useEditing(({ draft }) => draft.themeId);
  const look = useEditing(({ draft }) => draft.look);
  const isEdit = useEditing(({ draft }) => !!draft.version);
  const post = usePost(session.draft.groupId, session.draft.postId, isEdit).data;
  const theme = useMyThemes().data?.find(({ id }) => id === themeId) ?? builtInLook('blog', themeId);
  const isPart = useEditing(({ draft }) => !!draft.partOf);
  const keepsCopy = isPart || (isEdit && (!post || (post.themeId === themeId && isEqual(post.look, look))));
  useEffect(() => {
    if (theme && !keepsCopy && !isEqual(lookOf(theme), look)) void session.change({ look: lookOf(theme) });
  }, [session, theme, keepsCopy, look]);
}
