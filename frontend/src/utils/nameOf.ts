import type { Author } from '@porchlight/common/contracts/author';
import { translator } from './language';

export const nameOf = (author: Pick<Author, 'nickname'> | null | undefined): string =>
  author?.nickname ?? translator.t('general.formerMember');
