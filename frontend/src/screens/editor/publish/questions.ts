import type { PostPhoto } from '@porchlight/common/contracts/posts';
import { ask } from '../../../components/feedback';
import { describeError } from '../../../utils/errors';
import { i18n } from '../../../utils/i18n';

export function askAboutOtherVersion(): Promise<'replace' | 'asNew' | 'compare' | 'discard' | undefined> {
  const { t } = i18n;
  return ask({
    title: t('editor.changed.title'),
    message: t('editor.changed.message'),
    choices: [
      { answer: 'compare', label: t('editor.changed.look'), variant: 'filled' },
      { answer: 'replace', label: t('editor.changed.replace'), variant: 'quiet' },
      { answer: 'asNew', label: t('editor.changed.asNew'), variant: 'quiet' },
      { answer: 'discard', label: t('editor.changed.discard'), variant: 'danger' },
    ],
    cancelLabel: t('general.discard.stay'),
  });
}

export function askAboutDeletedPost(): Promise<'asNew' | undefined> {
  const { t } = i18n;
  return ask({
    title: t('editor.gone.title'),
    message: t('editor.gone.message'),
    choices: [{ answer: 'asNew', label: t('editor.changed.asNew'), variant: 'filled' }],
    cancelLabel: t('general.discard.stay'),
  });
}

export function askAboutRefusedPart(error: unknown): Promise<'asPost' | undefined> {
  const { t } = i18n;
  return ask({
    title: t('blog.part.refusedTitle'),
    message: describeError(error),
    choices: [{ answer: 'asPost', label: t('blog.part.asPost'), variant: 'filled' }],
    cancelLabel: t('general.discard.stay'),
  });
}

export function askAboutUnpublishedChanges(): Promise<'keep' | 'discard' | undefined> {
  const { t } = i18n;
  return ask({
    title: t('editor.closing.title'),
    message: t('editor.drafts.discardEdit'),
    choices: [
      { answer: 'keep', label: t('editor.closing.keep'), variant: 'filled' },
      { answer: 'discard', label: t('general.discard.leave'), variant: 'danger' },
    ],
    cancelLabel: t('general.discard.stay'),
  });
}

export function askAboutComments(photos: PostPhoto[]): Promise<'drop' | 'restore' | undefined> {
  const { t } = i18n;
  return ask({
    title: t('editor.comments.title', { count: photos.length }),
    message: t('editor.comments.message', {
      count: photos.reduce((sum, photo) => sum + photo.commentCount, 0),
    }),
    choices: [
      { answer: 'drop', label: t('editor.comments.action'), variant: 'danger' },
      { answer: 'restore', label: t('editor.comments.restore'), variant: 'quiet' },
    ],
    cancelLabel: t('general.discard.stay'),
  });
}
