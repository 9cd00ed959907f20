import type { Device } from '@porchlight/frontend/src/device/Device';
import { DemoLogins } from './DemoLogins';
import { localBilling } from './localBilling';

/** The stand-ins that phones and browsers share. */
export function withStandIns(device: Device): Device {
  return { ...device, OtherSignIn: DemoLogins, billingFor: () => localBilling };
}
