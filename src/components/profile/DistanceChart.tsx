import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';

import { fontFamilies, useAppTheme } from '../../styles';
import { formatDate } from '../../utils/format';
import { createDotsPath } from '../artwork/paths';
import type { ChartLayout } from './chartLayout';

const CHART_HEIGHT = 168;
const MARGIN = { top: 28, right: 10, bottom: 26, left: 38 };
const MAX_DOT_COUNT = 30;

/** Keeps a label inside the plot near either edge. */
function getTextAnchor(xRatio: number): 'start' | 'middle' | 'end' {
    if (xRatio < 0.1) return 'start';
    return xRatio > 0.9 ? 'end' : 'middle';
}

export function DistanceChart({ layout }: { layout: ChartLayout }): ReactElement {
    const { colors, dark } = useAppTheme();
    const [width, setWidth] = useState(0);
    const { points, best, distanceTicks, dateTicks } = layout;

    const getX = (xRatio: number): number => MARGIN.left + xRatio * (width - MARGIN.left - MARGIN.right);
    const getY = (yRatio: number): number => MARGIN.top + yRatio * (CHART_HEIGHT - MARGIN.top - MARGIN.bottom);
    const linePath = `M${points.map(({ xRatio, yRatio }) => `${getX(xRatio)} ${getY(yRatio)}`).join('L')}`;
    const axisText = { fontFamily: fontFamilies.regular, fontSize: 12, fill: colors.textMuted };
    const summary = `Chart of distance on ${points.length} days. The best is ${best.distanceFt} feet on ${formatDate(best.date)}.`;

    return (
        <View
            accessible
            role="img"
            aria-label={summary}
            style={styles.chart}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
            {width > 0 && (
                <Svg width={width} height={CHART_HEIGHT}>
                    {distanceTicks.map(({ distanceFt, yRatio }) => (
                        <Fragment key={distanceFt}>
                            <Line x1={MARGIN.left - 6} x2={width} y1={getY(yRatio)} y2={getY(yRatio)} stroke={colors.outline} />
                            <Text {...axisText} y={getY(yRatio) + 4}>
                                {distanceFt}
                            </Text>
                        </Fragment>
                    ))}
                    {dateTicks.map(({ label, xRatio }) => (
                        <Text key={xRatio} {...axisText} x={getX(xRatio)} y={CHART_HEIGHT - 4} textAnchor={getTextAnchor(xRatio)}>
                            {label}
                        </Text>
                    ))}
                    <Path d={`${linePath}V${getY(1)}H${getX(0)}Z`} fill={dark ? colors.textMuted : colors.accent} opacity={0.14} />
                    <Path d={linePath} fill="none" stroke={colors.text} strokeWidth={2} strokeLinejoin="round" />
                    {points.length <= MAX_DOT_COUNT && (
                        <Path
                            d={createDotsPath(points.map(({ xRatio, yRatio }) => [getX(xRatio), getY(yRatio), 4]))}
                            fill={colors.text}
                            stroke={colors.surface}
                            strokeWidth={1.5}
                        />
                    )}
                    <Circle
                        cx={getX(best.xRatio)}
                        cy={getY(best.yRatio)}
                        r={7}
                        fill={colors.accent}
                        stroke={colors.surface}
                        strokeWidth={2}
                    />
                    <Text
                        x={getX(best.xRatio)}
                        y={getY(best.yRatio) - 12}
                        textAnchor={getTextAnchor(best.xRatio)}
                        fontFamily={fontFamilies.condensedItalic}
                        fontSize={17}
                        fill={colors.text}
                    >
                        {`Best ${best.distanceFt}`}
                    </Text>
                </Svg>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
