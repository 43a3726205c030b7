import { type ReactElement, type Ref, type RefObject, useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

// Room for the hint or the error below an input.
const INPUT_MARGIN = 48;

type FormScrollViewProps = Omit<ScrollViewProps, 'onLayout' | 'onScroll'> & { ref?: Ref<ScrollView> };

/** Keeps the focused input in view when the keyboard shrinks the viewport, which iOS does not do by itself. */
export function FormScrollView({ ref, ...props }: FormScrollViewProps): ReactElement {
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const viewportRef = useRef({ offset: 0, height: 0 });
    useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

    const scrollToFocusedInput = useCallback(() => {
        if (!Keyboard.isVisible() || !contentRef.current) return;
        // The callback does not run for an input of another screen or sheet.
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, inputHeight) => {
            const { offset, height } = viewportRef.current;
            const minOffset = Math.min(top, top + inputHeight + INPUT_MARGIN - height);
            if (offset < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
        });
    }, []);

    // The viewport shrinks before this event on iOS, and after it on Android.
    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
        return () => subscription.remove();
    }, [scrollToFocusedInput]);

    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            {...props}
            ref={scrollRef}
            innerViewRef={contentRef as RefObject<View>}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => {
                viewportRef.current.offset = nativeEvent.contentOffset.y;
            }}
            onLayout={({ nativeEvent }) => {
                viewportRef.current.height = nativeEvent.layout.height;
                scrollToFocusedInput();
            }}
        />
    );
}
