import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { useAppTheme } from '../../styles';
import { DateDialog } from '../DateDialog';
import type { DatePickerProps } from '../types';

// dayjs reads and writes this format in local time, where `new Date` and `toISOString` would use UTC.
const DATE_FORMAT = 'YYYY-MM-DD';

function getBounds({ minDate, maxDate }: DatePickerProps): { minimumDate?: Date; maximumDate?: Date } {
    return {
        minimumDate: minDate ? dayjs(minDate).toDate() : undefined,
        maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
    };
}

function AndroidDatePicker(props: DatePickerProps): null {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode: 'date',
            value: dayjs(props.value).toDate(),
            ...getBounds(props),
            onValueChange: (_event, date) => props.onConfirm(dayjs(date).format(DATE_FORMAT)),
            onDismiss: props.onDismiss,
        })
    );

    useEffect(() => {
        openDialog();
        return () => void DateTimePickerAndroid.dismiss('date');
    }, []);

    return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
    const { colors, dark } = useAppTheme();
    const [date, setDate] = useState(() => dayjs(props.value).toDate());

    return (
        <DateDialog onConfirm={() => props.onConfirm(dayjs(date).format(DATE_FORMAT))} onDismiss={props.onDismiss}>
            <DateTimePicker
                mode="date"
                display="inline"
                value={date}
                {...getBounds(props)}
                accentColor={colors.selected}
                themeVariant={dark ? 'dark' : 'light'}
                onValueChange={(_event, selectedDate) => setDate(selectedDate)}
            />
        </DateDialog>
    );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
