import { phoneDevice } from '@porchlight/frontend/src/device/phone';
import { launch } from '@porchlight/frontend/src/launch';
import { localPush } from './app/localPush';
import { withStandIns } from './app/withStandIns';

launch({ ...withStandIns(phoneDevice()), push: localPush });
