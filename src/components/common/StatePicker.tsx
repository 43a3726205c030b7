import { type ReactElement, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, Platform, type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { STATE_CODES, STATE_NAMES, type StateCode } from '../../domain';
import { COMPACT_FONT_SCALE, createThemedStyles, MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../styles';
import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

const MAX_DIALOG_WIDTH = 400;

interface StateOption {
    code: StateCode | undefined;
    name: string;
    /** Matches both "tex" and "tx". */
    searchText: string;
}

interface StatePickerProps {
    value: StateCode | undefined;
    /** Receives `undefined` only for "All states". */
    onChange: (state: StateCode | undefined) => void;
    /** Makes the picker a compact filter: no visible label, and an "All states" option. */
    includeAll?: boolean;
    /** Shows "All" or "TX" on the trigger, for a narrow filter row. */
    compact?: boolean;
    label?: string;
    error?: string;
    style?: StyleProp<ViewStyle>;
}

function createOptions(includeAll: boolean): StateOption[] {
    const states = STATE_CODES.map((code) => ({ code, name: STATE_NAMES[code], searchText: `${STATE_NAMES[code]}|${code}` }));
    return includeAll ? [{ code: undefined, name: 'All states', searchText: 'All states' }, ...states] : states;
}

// Dropdown's own trigger and rows have no accessibility role, so both are rendered here.
export function StatePicker({
    value,
    onChange,
    includeAll = false,
    compact = false,
    label = 'State',
    error,
    style,
}: StatePickerProps): ReactElement {
    const { colors } = useAppTheme();
    const styles = useStyles();
    const { width } = useWindowDimensions();
    const dropdownRef = useRef<IDropdownRef>(null);
    const [options, setOptions] = useState(() => createOptions(includeAll));
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const emptyText = includeAll ? 'All states' : 'Choose a state';
    const valueText = value ? STATE_NAMES[value] : emptyText;

    async function openDialog(): Promise<void> {
        Keyboard.dismiss();
        // Dropdown wraps its list in one accessible view, whose rows VoiceOver cannot reach.
        if (Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled())) {
            setIsSheetVisible(true);
            return;
        }
        // Dropdown keeps the previous search results until it receives a new array.
        setOptions(createOptions(includeAll));
        dropdownRef.current?.open();
    }

    function selectOption(option: StateOption): void {
        dropdownRef.current?.close();
        setIsSheetVisible(false);
        onChange(option.code);
    }

    const renderTrigger = (): ReactElement => (
        <Touchable
            label={`${label}: ${valueText}`}
            onPress={openDialog}
            style={[styles.trigger, includeAll ? styles.filterTrigger : styles.formTrigger, !!error && styles.invalid]}
        >
            <Text
                variant={includeAll ? 'label' : 'body'}
                color={value || includeAll ? 'text' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.flex}
            >
                {compact ? (value ?? 'All') : valueText}
            </Text>
            <Icon name="chevron-down" size={18} color="textMuted" />
        </Touchable>
    );

    const renderSearch = (onSearch: (text: string) => void): ReactElement => (
        <View style={styles.search}>
            <TextField
                label="Search states"
                hideLabel
                placeholder="Search states"
                icon="magnify"
                autoCorrect={false}
                onChangeText={onSearch}
                style={styles.flex}
            />
            <IconButton icon="close" label="Close" onPress={() => dropdownRef.current?.close()} />
        </View>
    );

    const renderOption = (option: StateOption): ReactElement => (
        <Touchable
            key={option.name}
            role="radio"
            label={option.name}
            aria-checked={option.code === value}
            onPress={() => selectOption(option)}
            style={styles.option}
        >
            <Text variant={option.code === value ? 'bodyStrong' : 'body'} style={styles.flex}>
                {option.name}
            </Text>
            {option.code === value && <Icon name="check" size={20} color="selected" />}
        </Touchable>
    );

    return (
        <Field label={includeAll ? undefined : label} error={error} style={style}>
            <Dropdown
                ref={dropdownRef}
                mode="modal"
                data={options}
                labelField="name"
                valueField="name"
                value={valueText}
                onChange={selectOption}
                search
                searchField="searchText"
                inverted={false}
                autoScroll={false}
                renderLeftIcon={renderTrigger}
                renderRightIcon={() => null}
                renderInputSearch={renderSearch}
                renderItem={renderOption}
                flatListProps={{
                    role: 'radiogroup',
                    accessibilityLabel: label,
                    ListEmptyComponent: (
                        <Text color="textMuted" style={styles.noMatch}>
                            No state matches that search.
                        </Text>
                    ),
                }}
                activeColor={colors.surfaceMuted}
                backgroundColor={colors.backdrop}
                placeholderStyle={styles.hidden}
                selectedTextStyle={styles.hidden}
                style={includeAll ? styles.filterSize : styles.formSize}
                containerStyle={[styles.dialog, { width: Math.min(MAX_DIALOG_WIDTH, width - 2 * spacing.lg) }]}
            />
            <Sheet visible={isSheetVisible} title={label} onClose={() => setIsSheetVisible(false)}>
                <View>{options.map(renderOption)}</View>
            </Sheet>
        </Field>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    flex: { flex: 1 },
    hidden: { display: 'none' },
    filterSize: { height: MIN_TOUCH_TARGET + 2 },
    formSize: { height: 52 },
    trigger: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderRadius: radius.md,
    },
    filterTrigger: { height: MIN_TOUCH_TARGET + 2, paddingLeft: 10, paddingRight: spacing.xs, borderColor: colors.outline },
    formTrigger: { height: 52, paddingHorizontal: spacing.md, borderColor: colors.outlineStrong },
    invalid: { borderColor: colors.danger },
    // A fixed height keeps the search results at the top, above the keyboard.
    // On a tablet, Dropdown would align the dialog with the trigger and push it off the screen.
    dialog: {
        left: 0,
        alignSelf: 'center',
        height: '84%',
        overflow: 'hidden',
        backgroundColor: colors.surface,
        borderWidth: 0,
        borderRadius: radius.xl,
    },
    search: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.lg, paddingRight: spacing.sm },
    option: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xl },
    noMatch: { paddingHorizontal: spacing.xl },
}));
