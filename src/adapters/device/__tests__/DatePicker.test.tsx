import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '../../../styles';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const calendar = Platform.select({
    ios: {
        getProps: () => screen.UNSAFE_getByType('DateTimePicker').props,
        confirm: () => fireEvent.press(screen.getByText('Done')),
        cancel: () => fireEvent.press(screen.getByText('Cancel')),
    },
    android: {
        getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
        // Android's dialog reports the value and closes in one event.
        confirm: () => undefined,
        cancel: () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss(),
    },
});

function renderPicker() {
    const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
    render(
        <PaperProvider theme={lightTheme}>
            <DatePicker value="2026-05-01" maxDate="2026-06-06" {...handlers} />
        </PaperProvider>
    );
    return handlers;
}

beforeEach(() => jest.useFakeTimers());

test('opens on the local date', () => {
    renderPicker();
    expect(calendar.getProps().value).toEqual(new Date(2026, 4, 1));
});

test('allows the whole of the last day', () => {
    renderPicker();
    expect(calendar.getProps().maximumDate).toEqual(new Date(2026, 5, 6, 23, 59, 59, 999));
});

test('reports an evening as its local date', () => {
    const { onConfirm } = renderPicker();
    act(() => calendar.getProps().onValueChange({}, new Date(2026, 4, 30, 23, 30)));
    calendar.confirm();
    expect(onConfirm).toHaveBeenCalledWith('2026-05-30');
});

test('reports a cancellation', () => {
    const { onDismiss } = renderPicker();
    calendar.cancel();
    expect(onDismiss).toHaveBeenCalled();
});
