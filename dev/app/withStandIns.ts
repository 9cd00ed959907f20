import type { Device } from '@porchlight/frontend/src/device/Device';

/** The stand-ins that phones and browsers share. */
export function withStandIns(device: Device): Device {
  return {
    ...device,
  };
}
