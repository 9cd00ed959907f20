import { browserDevice } from '@porchlight/frontend/src/device/browser';
import { launch } from '@porchlight/frontend/src/launch';
import { standInCalendar } from './app/deviceCalendar';
import { withStandIns } from './app/withStandIns';

// Under `npm run dev` the page comes from Metro, and the API has an address of its own.
const serverUrl = process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? location.origin;

launch({ ...withStandIns(browserDevice(serverUrl)), calendar: standInCalendar });
