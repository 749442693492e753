import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button } from './button';
import { Checkbox } from './form/toggles';

const tap = (label: string, pageY: number) =>
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX: 300, pageY } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a run of taps on one spot is one press, whatever has come under the finger', async () => {
  const approved: string[] = [];
  await render(
    <View>
      {['Ana', 'Bea', 'Cleo'].map((name) => (
        <Button key={name} label={name} onPress={() => approved.push(name)} />
      ))}
    </View>,
  );
  await tap('Ana', 200);
  for (const pageY of [205, 198, 202]) {
    jest.advanceTimersByTime(300);
    await tap('Bea', pageY);
  }
  await tap('Cleo', 260);
  jest.advanceTimersByTime(600);
  await tap('Bea', 260);
  expect(approved).toEqual(['Ana', 'Cleo', 'Bea']);
});

test('a tick box can be tapped straight back', async () => {
  const onChange = jest.fn();
  await render(<Checkbox label="Remote" value={false} onChange={onChange} />);
  await tap('Remote', 500);
  await tap('Remote', 500);
  expect(onChange).toHaveBeenCalledTimes(2);
});
