import { type ReactElement, useId } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { fieldColors, sceneColors } from '../../styles';
import { Baseball } from './Baseball';
import { createDotsPath, createRaysPath, createSparklesPath, createStarsPath } from './paths';

const MAX_DEFAULT_SIZE = 152;
const WINDOW_HEIGHT_RATIO = 0.18;

const OUTLINE = { stroke: sceneColors.night, strokeWidth: 2.5, strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
const LAMPS_PATH = createDotsPath([34, 42, 50, 110, 118, 126].flatMap((x) => [[x, 47, 2.6] as const, [x, 55, 2.6] as const]));
const SKY_SPARKLES_PATH = createSparklesPath([
    [24, 76, 4],
    [136, 80, 5],
    [104, 20, 4],
    [52, 24, 3],
]);

const SUBJECTS = {
    field: (
        <>
            <Path d="M28 41H56V61H44V112H40V61H28ZM104 41H132V61H120V112H116V61H104Z" fill={sceneColors.steel} />
            <Path d={LAMPS_PATH} fill={sceneColors.amberLight} />
            <Path d="M80 154L36 128Q80 100 124 128Z" fill={fieldColors.dirt} />
            <Path d="M80 147L55 132L80 120L105 132Z" fill={fieldColors.grass} stroke={fieldColors.chalk} strokeWidth={1.5} />
            <Path
                d="M80 146Q68 92 79 54"
                fill="none"
                stroke={sceneColors.amber}
                strokeWidth={3}
                strokeDasharray="1 7"
                strokeLinecap="round"
            />
            <Baseball x={83} y={41} radius={11} rotationDeg={25} />
        </>
    ),
    trophy: (
        <>
            <Path d="M56 52H40Q38 78 62 82M104 52H120Q122 78 98 82" fill="none" stroke={sceneColors.amberLight} strokeWidth={5} />
            <Path d="M53 42H107Q109 90 86 98V112H96V120H64V112H74V98Q51 90 53 42Z" fill={sceneColors.amber} {...OUTLINE} />
            <Rect x={56} y={120} width={48} height={14} rx={3} fill={fieldColors.chalk} {...OUTLINE} />
            <Path d={createStarsPath([[80, 67, 15]])} fill={fieldColors.chalk} />
        </>
    ),
    search: (
        <>
            <Path d="M98 98L122 126" stroke={sceneColors.wood} strokeWidth={12} strokeLinecap="round" />
            <Circle cx={74} cy={70} r={35} fill={fieldColors.grassStripe} stroke={sceneColors.amber} strokeWidth={7} />
            <Path d="M74 94L50 68Q74 40 98 68Z" fill={fieldColors.dirt} />
            <Path d="M74 88L60 73L74 60L88 73Z" fill={fieldColors.grass} stroke={fieldColors.chalk} strokeWidth={2} />
        </>
    ),
    offline: (
        <>
            <Path
                d="M50 96l-5 13M66 98l-7 20M100 98l-7 20M116 96l-5 13"
                stroke={sceneColors.steel}
                strokeWidth={3.5}
                strokeLinecap="round"
            />
            <Path d="M48 88a17 17 0 0 1 1 -34a26 26 0 0 1 49 -7a21 21 0 1 1 13 41Z" fill={fieldColors.chalk} {...OUTLINE} />
            <Path d="M86 66L70 94H81L76 116L96 86H84L91 66Z" fill={sceneColors.amber} {...OUTLINE} />
            <Baseball x={80} y={136} radius={11} rotationDeg={25} />
        </>
    ),
    foulBall: (
        <>
            <Path d="M70 114L54 162" stroke={fieldColors.chalk} strokeWidth={3} />
            <Path
                d="M70 114V26M70 34H54V84H70M54 46H70M54 59H70M54 72H70M62 34V84"
                fill="none"
                stroke={sceneColors.amber}
                strokeWidth={3}
            />
            <Path
                d="M74 146Q84 92 104 70"
                fill="none"
                stroke={fieldColors.chalk}
                strokeWidth={3}
                strokeDasharray="1 8"
                strokeLinecap="round"
            />
            <Baseball x={115} y={58} radius={14} rotationDeg={35} />
        </>
    ),
    clipboard: (
        <>
            <Rect x={46} y={36} width={68} height={94} rx={8} fill={sceneColors.wood} {...OUTLINE} />
            <Rect x={53} y={46} width={54} height={77} rx={3} fill={fieldColors.chalk} />
            <Rect x={66} y={30} width={28} height={17} rx={5} fill={sceneColors.steel} {...OUTLINE} />
            <Path
                d="M60 65l4 4l7 -9M60 86l4 4l7 -9M60 107l4 4l7 -9"
                fill="none"
                {...OUTLINE}
                stroke={fieldColors.grassStripe}
                strokeWidth={3.5}
            />
            <Path d="M78 65H100M78 86H100M78 107H94" {...OUTLINE} stroke={sceneColors.steel} strokeWidth={4} />
            <Baseball x={115} y={124} radius={13} rotationDeg={25} />
        </>
    ),
    shield: (
        <>
            <Path d="M80 30Q98 43 118 43Q122 108 80 132Q38 108 42 43Q62 43 80 30Z" fill={sceneColors.amber} {...OUTLINE} />
            <Baseball x={80} y={78} radius={24} rotationDeg={25} />
        </>
    ),
};

interface EmptyArtworkProps {
    name: keyof typeof SUBJECTS;
    /** Defaults to a size that leaves the message and its action in view on a small phone. */
    size?: number;
}

/** A round night-game scene for empty, offline and not-available states. */
export function EmptyArtwork({ name, size }: EmptyArtworkProps): ReactElement {
    const clipId = useId();
    const { height } = useWindowDimensions();
    const diameter = size ?? Math.min(MAX_DEFAULT_SIZE, height * WINDOW_HEIGHT_RATIO);

    return (
        <Svg width={diameter} height={diameter} viewBox="0 0 160 160" aria-hidden>
            <Defs>
                <ClipPath id={clipId}>
                    <Circle cx={80} cy={80} r={80} />
                </ClipPath>
            </Defs>
            <G clipPath={`url(#${clipId})`}>
                <Rect width={160} height={160} fill={sceneColors.dusk} />
                <Path d={createRaysPath([80, 116, 140], 20)} fill={sceneColors.night} opacity={0.35} />
                <Path d={SKY_SPARKLES_PATH} fill={sceneColors.amberLight} />
                <Path d="M0 110Q80 94 160 110V160H0Z" fill={fieldColors.foulGround} />
                <Path d="M0 120Q80 104 160 120V160H0Z" fill={fieldColors.grass} />
                <Path d="M0 134Q80 118 160 134V148Q80 132 0 148Z" fill={fieldColors.grassStripe} />
                {SUBJECTS[name]}
            </G>
        </Svg>
    );
}
