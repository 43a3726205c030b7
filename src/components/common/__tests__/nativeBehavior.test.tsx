import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, ScrollView, TextInput } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '../../../styles';
import { ConfirmProvider, StatePicker } from '..';
import { FormScrollView } from '../FormScrollView';

// An icon whose font is not loaded updates after the test has ended.
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);

function renderThemed(element) {
    render(<PaperProvider theme={lightTheme}>{element}</PaperProvider>);
}

/** Opens the keyboard over a 50 pt input at `inputTop`, which leaves a viewport of 300 pt. */
function openKeyboard(inputTop) {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
        measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 300, 50),
    });
    render(<FormScrollView />);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    scrollView.props.innerViewRef.current = {};
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
    return scrollView.instance;
}

beforeEach(() => jest.clearAllMocks());

test('FormScrollView scrolls to an input that the keyboard covers', () => {
    expect(openKeyboard(400).scrollTo).toHaveBeenCalledWith({ y: 198 });
});

test('FormScrollView does not scroll to an input that is in view', () => {
    expect(openKeyboard(100).scrollTo).not.toHaveBeenCalled();
});

test('ConfirmProvider keeps the native parent of the screens while no dialog is open', () => {
    renderThemed(<ConfirmProvider>{null}</ConfirmProvider>);
    expect(screen.UNSAFE_getByProps({ importantForAccessibility: 'auto' }).props.collapsable).toBe(false);
});

test('StatePicker lets a VoiceOver user choose a state', async () => {
    jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);
    const onChange = jest.fn();
    renderThemed(<StatePicker value={undefined} onChange={onChange} />);
    fireEvent.press(screen.getByRole('button', { name: 'State: Choose a state' }));
    fireEvent.press(await screen.findByRole('radio', { name: 'Texas' }));
    expect(onChange).toHaveBeenCalledWith('TX');
});
