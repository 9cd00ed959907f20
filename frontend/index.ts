import { phoneDevice } from './src/device/phone';
import { launch } from './src/launch';

launch(phoneDevice());
