import { useFeedback } from '@porchlight/frontend/src/components/feedback';
import { guardReload, reloadOnZoneChange } from '@porchlight/frontend/src/device/phone/zoneChange';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { mockCalendar } from '../support/native/localization';

const reload = jest.fn();
let returnToApp: () => void;
let stop: () => void;

beforeEach(() => {
  Object.assign(globalThis.expo, { reloadAppAsync: reload.mockClear() });
  stop = reloadOnZoneChange();
  const onChange = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  returnToApp = () => onChange('active');
});

afterEach(() => {
  stop();
  mockCalendar.timeZone = 'Europe/Berlin';
});

test('the app starts afresh when it is next seen in another zone, and only then', () => {
  returnToApp();
  expect(reload).not.toHaveBeenCalled();
  mockCalendar.timeZone = 'Asia/Tokyo';
  returnToApp();
  expect(reload).toHaveBeenCalledTimes(1);
});

test('with something unsaved it asks first, until that is saved', async () => {
  const save = guardReload(() => true);
  mockCalendar.timeZone = 'Asia/Tokyo';
  returnToApp();
  expect(useFeedback.getState().question?.message).toMatch(/loses what you haven't saved/);
  useFeedback.getState().question!.settle(undefined);
  await waitFor(() => expect(useFeedback.getState().question).toBeUndefined());
  expect(reload).not.toHaveBeenCalled();
  save();
  returnToApp();
  expect(reload).toHaveBeenCalledTimes(1);
});
