import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { type Division, DIVISIONS } from '../../domain';
import { createThemedStyles, radius, spacing, useIsTextLarge } from '../../styles';
import { ChoiceCards, Field, Icon, Sheet, Text, Touchable } from '../common';

const BY_AGE = 'byAge';

interface DivisionFieldProps {
    /** Absent until the birth year and the birthday are both valid. */
    computedDivision: Division | undefined;
    seasonYear: number;
    override: Division | null;
    onChange: (override: Division | null) => void;
}

function getExplanation({ computedDivision, seasonYear, override }: DivisionFieldProps): string {
    if (override) {
        return computedDivision ? `Your choice. By age it would be ${computedDivision}.` : 'Your choice.';
    }
    return computedDivision ? `By age on May 1, ${seasonYear}.` : 'Appears once you fill in the birth year and birthday.';
}

export function DivisionField(props: DivisionFieldProps): ReactElement {
    const { computedDivision, override, onChange } = props;
    const styles = useStyles();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const isTextLarge = useIsTextLarge();
    const division = override ?? computedDivision;
    const explanation = getExplanation(props);
    const options = [
        {
            value: BY_AGE,
            label: computedDivision ? `By age (${computedDivision})` : 'By age',
            description: 'Moves up each season',
        } as const,
        ...DIVISIONS.map((value) => ({ value, label: value })),
    ];

    function openSheet(): void {
        Keyboard.dismiss();
        setIsSheetVisible(true);
    }

    function selectOption(value: Division | typeof BY_AGE): void {
        setIsSheetVisible(false);
        onChange(value === BY_AGE ? null : value);
    }

    return (
        <Field label="Division">
            <Touchable
                label={`Division: ${division ?? 'not set'}. ${explanation}`}
                onPress={openSheet}
                style={[styles.panel, isTextLarge && styles.stackedPanel]}
            >
                {division ? (
                    <Text variant="display" color="accent" style={styles.division}>
                        {division}
                    </Text>
                ) : (
                    <Icon name="baseball-diamond-outline" size={32} color="onHeaderMuted" />
                )}
                <Text variant="bodySmall" color="onHeaderMuted" style={styles.explanation}>
                    {explanation}
                </Text>
                <Text variant="label" color="onHeader">
                    {division ? 'Change' : 'Choose'}
                </Text>
            </Touchable>
            <Sheet visible={isSheetVisible} title="Division" onClose={() => setIsSheetVisible(false)}>
                <Text variant="bodySmall" color="textMuted">
                    Choose a division only if this player plays up or down. It stays until you change it.
                </Text>
                <ChoiceCards label="Division" hideLabel options={options} value={override ?? BY_AGE} onChange={selectOption} />
            </Sheet>
        </Field>
    );
}

const useStyles = createThemedStyles(({ colors, dark }) => ({
    panel: {
        minHeight: 68,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        backgroundColor: dark ? colors.headerControl : colors.header,
        borderRadius: radius.md,
    },
    stackedPanel: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
    division: { paddingRight: 2 },
    explanation: { flexGrow: 1, flexShrink: 1 },
}));
