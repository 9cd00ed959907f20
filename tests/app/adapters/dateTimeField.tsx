import { DateTimeField } from '@porchlight/frontend/src/components/DateTimeField';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { mockPickerDialog } from '../support/native/dateTimePicker';
import { Providers } from '../support/Providers';

// The phone is in Berlin, where the picked date has begun an hour or two before it has in UTC.
test.each([
  ['date', '2031-03-29', 'Sat, 29 Mar 2031', '2031-03-28T23:00Z', '2031-03-30T22:00Z', '2031-03-31'],
  ['time', '19:30', '19:30', '2024-01-10T18:30Z', '2024-01-10T01:05Z', '02:05'],
] as const)(
  "the phone's %s picker opens at %s and gives the local choice",
  async (mode, value, words, opensAt, picked, chosen) => {
    const onChange = jest.fn();
    const field = () => (
      <DateTimeField mode={mode} label="Starts" value={value} onChange={(next) => onChange(next)} />
    );
    const timestamp = Date.parse(picked);
    mockPickerDialog.open.mockReset().mockResolvedValue({ action: `${mode}SetAction`, timestamp });
    render(field(), { wrapper: Providers });
    expect(screen.getByText(words)).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Starts' }));
    screen.rerender(field());

    if (Platform.OS === 'ios') {
      const picker = await waitFor(() => screen.UNSAFE_getByType('RNDateTimePicker' as any));
      expect(picker.props).toMatchObject({ mode, date: Date.parse(opensAt) });
      fireEvent(picker, 'change', { nativeEvent: { timestamp } });
    } else {
      expect(mockPickerDialog.open.mock.calls).toMatchObject([[{ value: Date.parse(opensAt) }]]);
    }
    await waitFor(() => expect(onChange.mock.calls).toEqual([[chosen]]));
  },
);
