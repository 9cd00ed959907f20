/** Android's date and time dialogs. */
export const mockPickerDialog = { open: jest.fn(), dismiss: jest.fn(async () => true) };

for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => mockPickerDialog);
}
