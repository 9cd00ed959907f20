import { browserDevice } from '@porchlight/frontend/src/device/browser';
import { launch } from '@porchlight/frontend/src/launch';
import { withStandIns } from './app/withStandIns';
import { standInCalendar } from './app/deviceCalendar';

// Under `npm run dev` the page comes from Metro, and the API has an address of its own.
const device = withStandIns(browserDevice(process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? location.origin));

launch({
  ...device,
  calendar: standInCalendar,
});
