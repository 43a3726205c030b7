import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';

import { useAdapters } from '../../adapters';
import { formatRelativeDate } from '../../utils/format';
import { Card, Field, ListRow } from '../common';

interface DateFieldProps {
    /** `YYYY-MM-DD`, as is `maxDate`. */
    value: string;
    maxDate: string;
    error?: string;
    onChange: (date: string) => void;
}

export function DateField({ value, maxDate, error, onChange }: DateFieldProps): ReactElement {
    const { DatePicker } = useAdapters();
    const [isPicking, setIsPicking] = useState(false);
    const fullDate = dayjs(value).format('dddd, MMMM D');

    function confirmDate(date: string): void {
        setIsPicking(false);
        onChange(date);
    }

    return (
        <Field label="Date" error={error}>
            <Card flush>
                <ListRow
                    icon="calendar-month-outline"
                    title={formatRelativeDate(value)}
                    subtitle={fullDate}
                    label={`Date, ${fullDate}`}
                    onPress={() => setIsPicking(true)}
                />
            </Card>
            {isPicking && (
                <DatePicker value={value} maxDate={maxDate} onConfirm={confirmDate} onDismiss={() => setIsPicking(false)} />
            )}
        </Field>
    );
}
