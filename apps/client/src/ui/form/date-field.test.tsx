import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateField } from './date-field';

// The library's own Android component, with only its call to the native dialog replaced.
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/datetimepicker/src/androidUtils', () => ({ validateAndroidProps() {} }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  ...require('@react-native-community/datetimepicker/src/DateTimePickerAndroid'),
  default: require('@react-native-community/datetimepicker/src/datetimepicker.android').default,
}));

test("Android's dialog is not opened again when its form redraws, and gives her day to the newest form", async () => {
  const [stale, newest] = [jest.fn(), jest.fn()];
  await render(<DateField label="Last day" value="2027-03-01" onChange={stale} />);
  await fireEvent.press(screen.getByLabelText(/^Last day/));
  await screen.rerender(<DateField label="Last day" value="2027-03-01" onChange={newest} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);

  const [[{ onValueChange }]] = DateTimePickerAndroid.open.mock.calls;
  await act(() => onValueChange({}, new Date('2027-03-09')));
  expect([stale.mock.calls, newest.mock.calls]).toEqual([[], [['2027-03-09']]]);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
