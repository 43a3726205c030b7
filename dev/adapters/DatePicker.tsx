import { type ReactElement, useRef } from 'react';

import { DateDialog } from '../../src/adapters/DateDialog';
import type { DatePickerProps } from '../../src/adapters/types';
import { fontFamilies, radius, spacing, useAppTheme } from '../../src/styles';

export function DatePicker({ value, minDate, maxDate, onConfirm, onDismiss }: DatePickerProps): ReactElement {
    const { colors, dark } = useAppTheme();
    const inputRef = useRef<HTMLInputElement>(null);

    function confirmDate(): void {
        if (inputRef.current?.reportValidity()) onConfirm(inputRef.current.value);
    }

    return (
        <DateDialog onConfirm={confirmDate} onDismiss={onDismiss}>
            <input
                ref={inputRef}
                type="date"
                aria-label="Calendar date"
                required
                defaultValue={value}
                min={minDate}
                max={maxDate}
                style={{
                    width: 208,
                    margin: spacing.xl,
                    padding: spacing.md,
                    border: `1px solid ${colors.outlineStrong}`,
                    borderRadius: radius.md,
                    font: `18px ${fontFamilies.regular}`,
                    color: colors.text,
                    background: colors.surface,
                    colorScheme: dark ? 'dark' : 'light',
                }}
            />
        </DateDialog>
    );
}
