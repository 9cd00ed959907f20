import type { Device } from '@porchlight/frontend/src/device/Device';
import { localBilling } from './localBilling';

/** The stand-ins that phones and browsers share. */
export function withStandIns(device: Device): Device {
  return {
    ...device,
    billingFor: () => localBilling,
  };
}
