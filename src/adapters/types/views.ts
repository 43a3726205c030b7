import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PagerProps {
    /** The visible page. Changing it scrolls the pager. */
    pageIndex: number;
    onPageChange: (pageIndex: number) => void;
    /** One keyed element per page. */
    children: ReactElement[];
    /** Must give the pager a height. */
    style?: StyleProp<ViewStyle>;
}

/** A modal calendar that is open while mounted. Dates are local `YYYY-MM-DD`. */
export interface DatePickerProps {
    value: string;
    minDate?: string;
    maxDate?: string;
    onConfirm: (date: string) => void;
    onDismiss: () => void;
}

export interface VideoPlayerProps {
    uri: string;
    headers?: Record<string, string>;
    /** Plays while true and pauses when false. The native controls also start and stop playback. */
    isPlaying: boolean;
    accessibilityLabel: string;
    onError?: () => void;
    style?: StyleProp<ViewStyle>;
}
