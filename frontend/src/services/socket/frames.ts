import type { ServerFrame } from '@porchlight/common/contracts/realtime';
import { Listeners } from '../../utils/listeners';

/** Every frame from the server, after the cache has taken it in. */
export const { add: onFrame, tell: spreadFrame } = new Listeners<ServerFrame>();
