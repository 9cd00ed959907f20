import { z } from 'zod';
import { endpoint } from './endpoint';

export const appLinksApi = {
  apple: endpoint({
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: "Lets the iOS app open this server's links",
    open: true,
    response: z.object({ applinks: z.unknown() }),
  }),
  android: endpoint({
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: "Lets the Android app open this server's links",
    open: true,
    response: z.array(z.unknown()),
  }),
};
