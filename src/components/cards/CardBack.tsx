import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { cardBackColors, cardPalettes, fontFamilies, radius } from '../../styles';
import { formatDate } from '../../utils/format';
import { type CollectionCard, formatRemainder, getProgressRatio } from './cardCollection';
import { CardFrame } from './CardFrame';
import { CARD_WIDTH } from './cardLayout';

/** Text scales with the card. Screens widen the card for large system text. */
export function CardBack({ item, width }: { item: CollectionCard; width: number }): ReactElement {
    const { card, progress, earnedOn } = item;
    const scale = width / CARD_WIDTH;
    const getFontSize = (fontSize: number): TextStyle => ({ fontSize: fontSize * scale, lineHeight: fontSize * scale * 1.25 });

    return (
        <View>
            <CardFrame width={width} palette={cardPalettes[card.tier]}>
                {() => <Rect x={8} y={8} width={184} height={264} rx={10} fill={cardBackColors.paper} />}
            </CardFrame>
            <View style={[StyleSheet.absoluteFill, { padding: 20 * scale, gap: 5 * scale }]}>
                <Text allowFontScaling={false} style={[styles.title, getFontSize(23)]}>
                    {card.title}
                </Text>
                <Text allowFontScaling={false} style={[styles.requirement, getFontSize(17)]}>
                    {card.requirement}
                </Text>
                <Text allowFontScaling={false} style={[styles.progress, getFontSize(34)]}>
                    {Math.min(progress, card.threshold)}
                    <Text style={[styles.threshold, getFontSize(22)]}> / {card.threshold}</Text>
                </Text>
                <View style={[styles.track, { height: 9 * scale }]}>
                    <View
                        style={[styles.bar, earnedOn !== null && styles.earnedBar, { width: `${getProgressRatio(item) * 100}%` }]}
                    />
                </View>
                <Text allowFontScaling={false} style={[styles.status, earnedOn !== null && styles.earnedStatus, getFontSize(15)]}>
                    {earnedOn === null ? formatRemainder(item) : `Earned ${formatDate(earnedOn)}`}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    title: { fontFamily: fontFamilies.condensed, color: cardBackColors.ink, textTransform: 'uppercase' },
    requirement: { flex: 1, fontFamily: fontFamilies.regular, color: cardBackColors.ink },
    progress: { fontFamily: fontFamilies.condensedItalic, color: cardBackColors.ink },
    threshold: { fontFamily: fontFamilies.condensed, color: cardBackColors.mutedInk },
    track: { borderRadius: radius.pill, backgroundColor: cardBackColors.track, overflow: 'hidden' },
    bar: { flex: 1, borderRadius: radius.pill, backgroundColor: cardBackColors.ink },
    earnedBar: { backgroundColor: cardBackColors.earned },
    status: { fontFamily: fontFamilies.semiBold, color: cardBackColors.mutedInk },
    earnedStatus: { color: cardBackColors.earned },
});
