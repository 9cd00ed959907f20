import { appLinksApi } from '@porchlight/common/contracts/appLinks';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { found } from '../lib/errors';
import { serve } from './serve';

export function appLinkRoutes(app: FastifyInstance, { settings }: Context): void {
  serve(app, appLinksApi.apple, async () => ({
    applinks: {
      details: [
        { appIDs: [`${found(settings.APPLE_TEAM_ID)}.${settings.APP_ID}`], components: [{ '/': '/app/*' }] },
      ],
    },
  }));
  serve(app, appLinksApi.android, async () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: settings.APP_ID,
        sha256_cert_fingerprints: [found(settings.ANDROID_CERT_SHA256)],
      },
    },
  ]);
}
