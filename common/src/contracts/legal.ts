import { z } from 'zod';
import { endpoint } from './endpoint';
import { languageTag } from './me';

const page = {
  method: 'GET',
  open: true,
  query: z.object({ language: languageTag.optional().describe("Without it, the browser's language") }),
  gives: ['text/html'],
  status: 200,
} as const;

const orOwn = "or a redirect to the operator's own";

export const legalApi = {
  privacy: endpoint({ ...page, path: '/privacy', summary: `The privacy page, ${orOwn}` }),
  terms: endpoint({ ...page, path: '/terms', summary: `The terms of use, ${orOwn}` }),
  contact: endpoint({ ...page, path: '/contact', summary: `The contact page, ${orOwn}` }),
  deletion: endpoint({
    ...page,
    path: '/delete-account',
    summary: 'How to delete an account from a browser',
  }),
};

export type LegalPage = keyof typeof legalApi;

export const legalPath = (name: LegalPage, language: string): string =>
  `${legalApi[name].path}?language=${language}`;
