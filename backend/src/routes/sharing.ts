import { sharingApi } from '@porchlight/common/contracts/sharing';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { getSharing, setBirthday, shareFreeTimes } from '../services/sharing/choices';
import { listFreeTimes } from '../services/sharing/freeTimes';
import { countPhone, forgetPhone, updatePhone } from '../services/sharing/phoneTimes';
import { serve } from './serve';

export function sharingRoutes(app: FastifyInstance, context: Context): void {
  serve(app, sharingApi.mine, ({ viewer }) => getSharing(context, viewer));
  serve(app, sharingApi.shareFreeTimes, ({ viewer, params, body }) =>
    shareFreeTimes(context, viewer, params.id, body.shared),
  );
  serve(app, sharingApi.freeTimes, ({ viewer, params, query }) =>
    listFreeTimes(context, viewer, params.id, query),
  );

  serve(app, sharingApi.countPhone, ({ viewer, body }) => countPhone(context, viewer, body.busy));
  serve(app, sharingApi.updatePhone, ({ viewer, body }) => updatePhone(context, viewer, body.busy));
  serve(app, sharingApi.forgetPhone, ({ viewer }) => forgetPhone(context, viewer));

  serve(app, sharingApi.setBirthday, ({ viewer, body }) => setBirthday(context, viewer, body));
  serve(app, sharingApi.removeBirthday, ({ viewer }) => setBirthday(context, viewer));
}
