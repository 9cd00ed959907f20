import { browserDevice } from './src/device/browser';
import { launch } from './src/launch';

launch(browserDevice(location.origin));
