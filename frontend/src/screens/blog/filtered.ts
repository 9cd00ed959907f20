import type { BlogFilter } from '../../services/blog';

/** The props of each part of the Blog section. */
export interface Filtered {
  groupId: string;
  filter: BlogFilter;
  onFilter(filter: BlogFilter): void;
}

export const narrows = ({ authorProfileId, month }: BlogFilter): boolean => !!(authorProfileId ?? month);
