import { themesApi, type NewTheme } from '@porchlight/common/contracts/themes';
import type { Person } from './person';

export const themeBody = (fields: Partial<NewTheme> = {}) => ({
  name: 'Lemonade',
  scope: 'blog' as const,
  colours: { bg: '#FFF4B8', text: '#3A2A1E', accent: '#7B3FB5' },
  ...fields,
});

export const makeTheme = (person: Person, fields?: Partial<NewTheme>) =>
  person.call(themesApi.create, { body: themeBody(fields) });

export const ownThemesOf = async (person: Person) =>
  (await person.call(themesApi.list, { query: {} })).items.filter(({ ownerUserId }) => ownerUserId);
