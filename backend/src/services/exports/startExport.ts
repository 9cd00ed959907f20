import type { Readable } from 'node:stream';
import { HOUR } from '@porchlight/common/durations';
import type { Context } from '../../context';
import { spendAttempt, type Allowance } from '../attempts';
import type { Viewer } from '../sessions';
import { zipOf, type ZipEntry } from './zip';

const exportAllowance: Allowance = { name: 'export', attempts: 60, within: HOUR };

export async function startExport(
  context: Context,
  viewer: Viewer,
  entries: AsyncIterable<ZipEntry>,
): Promise<Readable> {
  await spendAttempt(context, exportAllowance, viewer.id);
  return zipOf(entries, context.clock.now());
}
