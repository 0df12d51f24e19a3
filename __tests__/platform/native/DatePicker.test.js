import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../../../src/i18n';
import AndroidDatePicker from '../../../src/platform/native/datePicker/DatePicker.android';
import IosDatePicker from '../../../src/platform/native/datePicker/DatePicker.ios';
import {
  buildPickerProps,
  formatPickerValue,
} from '../../../src/platform/native/datePicker/pickerValues';
import FakePlatformProvider from '../../support/FakePlatformProvider';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { dismiss: jest.fn(), open: jest.fn() },
}));
jest.useFakeTimers();

const props = {
  mode: 'date',
  title: 'Date of birth',
  value: '1956-03-01',
  minimumDate: '1900-01-01',
  maximumDate: '2027-01-09',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('picker values', () => {
  it("passes dates in UTC, whatever the device's time zone", () => {
    expect(buildPickerProps(props)).toEqual({
      mode: 'date',
      timeZoneName: 'UTC',
      value: new Date('1956-03-01T12:00:00Z'),
      minimumDate: new Date('1900-01-01T12:00:00Z'),
      maximumDate: new Date('2027-01-09T12:00:00Z'),
    });
  });

  it.each(['1956-03-01T00:00:00Z', '1956-03-01T23:59:59Z'])(
    'reads %s as 1956-03-01',
    instant => {
      expect(formatPickerValue('date', new Date(instant))).toBe('1956-03-01');
    },
  );

  it.each(['00:00', '02:30', '23:59'])(
    'returns the time %s unchanged',
    time => {
      const { value } = buildPickerProps({ mode: 'time', value: time });

      expect(formatPickerValue('time', value)).toBe(time);
    },
  );
});

describe('Android', () => {
  const getDialogProps = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => render(<AndroidDatePicker {...props} />));

  it('reports the selected date', () => {
    getDialogProps().onValueChange({}, new Date('1956-02-29T12:00:00Z'));

    expect(props.onSelect).toHaveBeenCalledWith('1956-02-29');
  });

  it('reports a dismissal', () => {
    getDialogProps().onDismiss();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('does not reset the dialog when a callback changes', async () => {
    await screen.rerender(
      <AndroidDatePicker {...props} onSelect={jest.fn()} />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', async () => {
    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('iOS', () => {
  const finishAnimations = () => act(() => jest.runAllTimersAsync());

  const pressButton = async name => {
    await fireEvent.press(screen.getByRole('button', { name }));
    await finishAnimations();
  };

  const selectInstant = instant =>
    act(() =>
      DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(instant)),
    );

  beforeEach(async () => {
    await render(<IosDatePicker {...props} />, {
      wrapper: FakePlatformProvider,
    });
    await finishAnimations();
  });

  it('reports only the date that is selected when Done is pressed', async () => {
    await selectInstant('1956-02-01T12:00:00Z');
    await selectInstant('1956-02-29T12:00:00Z');

    await pressButton('Done');

    expect(props.onSelect.mock.calls).toEqual([['1956-02-29']]);
  });

  it('reports the initial date when it is unchanged', async () => {
    await pressButton('Done');

    expect(props.onSelect).toHaveBeenCalledWith('1956-03-01');
  });

  it('discards the selection on Close', async () => {
    await selectInstant('1956-02-29T12:00:00Z');

    await pressButton('Close');

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onSelect).not.toHaveBeenCalled();
  });
});
