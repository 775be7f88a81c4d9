import { native, onAndroid } from './support/nativeModules.js';
import { act, render, screen } from '@testing-library/react-native';
import DatePicker from '../../src/device/dates/DatePicker';

const [PICKED, SHOWN, LATEST] = [3, 10, 20].map(
  day => new Date(2026, 4, day, 12),
);

async function openPicker() {
  const calls = { onChange: jest.fn(), onClose: jest.fn() };
  const picker = () => (
    <DatePicker
      date={new Date(SHOWN)}
      latest={LATEST}
      onChange={date => calls.onChange(date)}
      onClose={() => calls.onClose()}
    />
  );
  render(picker());
  await act(async () => screen.rerender(picker()));
  return calls;
}

if (onAndroid) {
  test('the dialog opens once, gives the day picked and closes', async () => {
    native.RNCDatePicker.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: +PICKED,
    });
    const { onChange, onClose } = await openPicker();
    expect(native.RNCDatePicker.open.mock.calls).toMatchObject([
      [{ value: +SHOWN, maximumDate: +LATEST }],
    ]);
    expect(onChange.mock.calls).toEqual([[PICKED]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('cancelling changes nothing', async () => {
    native.RNCDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });
    const { onChange, onClose } = await openPicker();
    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });
} else {
  test('the calendar gives the day that it opens on, then each one picked', async () => {
    const { onChange, onClose } = await openPicker();
    expect(screen.root.props).toMatchObject({
      date: +SHOWN,
      maximumDate: +LATEST,
    });
    screen.root.props.onChange({ nativeEvent: { timestamp: +PICKED } });
    expect(onChange.mock.calls).toEqual([[SHOWN], [PICKED]]);
    expect(onClose).not.toHaveBeenCalled();
  });
}
