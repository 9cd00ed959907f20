import type { PostPhoto } from '@porchlight/common/contracts/posts';
import { ask } from '../../../components/feedback';
import { translator } from '../../../utils/language';

export function askAboutOtherVersion(): Promise<'replace' | 'asNew' | 'compare' | 'discard' | undefined> {
  const { t } = translator;
  return ask({
    title: t('editor.changed.title'),
    message: t('editor.changed.message'),
    choices: [
      { answer: 'compare', label: t('editor.changed.look'), look: 'filled' },
      { answer: 'replace', label: t('editor.changed.replace'), look: 'quiet' },
      { answer: 'asNew', label: t('editor.changed.asNew'), look: 'quiet' },
      { answer: 'discard', label: t('editor.changed.discard'), look: 'danger' },
    ],
    cancelLabel: t('general.discard.stay'),
  });
}

export function askAboutDeletedPost(): Promise<'asNew' | undefined> {
  const { t } = translator;
  return ask({
    title: t('editor.gone.title'),
    message: t('editor.gone.message'),
    choices: [{ answer: 'asNew', label: t('editor.changed.asNew'), look: 'filled' }],
    cancelLabel: t('general.discard.stay'),
  });
}

export function askAboutUnpublishedChanges(): Promise<'keep' | 'discard' | undefined> {
  const { t } = translator;
  return ask({
    title: t('editor.closing.title'),
    message: t('editor.drafts.discardEdit'),
    choices: [
      { answer: 'keep', label: t('editor.closing.keep'), look: 'filled' },
      { answer: 'discard', label: t('general.discard.leave'), look: 'danger' },
    ],
    cancelLabel: t('general.discard.stay'),
  });
}

export function askAboutComments(photos: PostPhoto[]): Promise<'drop' | 'restore' | undefined> {
  const { t } = translator;
  return ask({
    title: t('editor.comments.title', { count: photos.length }),
    message: t('editor.comments.message', {
      count: photos.reduce((sum, photo) => sum + photo.commentCount, 0),
    }),
    choices: [
      { answer: 'drop', label: t('editor.comments.action'), look: 'danger' },
      { answer: 'restore', label: t('editor.comments.restore'), look: 'quiet' },
    ],
    cancelLabel: t('general.discard.stay'),
  });
}
