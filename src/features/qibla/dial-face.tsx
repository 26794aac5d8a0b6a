import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { PALETTES, useTheme } from '@/ui/theme';

type Props = Readonly<{ bearing: number; sunAzimuth?: number; isAligned: boolean }>;

const TICKS = Array.from({ length: 72 }, (_, index) => index * 5);
const RAYS = Array.from({ length: 8 }, (_, index) => index * 45);
const { ink: KAABA_BLACK, onFeatureGold: KAABA_GOLD, page: KAABA_GROUND } = PALETTES.light;

/** The compass card, north up, with the Kaaba at its bearing. */
export const DialFace = memo(function DialFace({ bearing, sunAzimuth, isAligned }: Props): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const letters = [
    t({ message: 'N', context: 'Compass point' }),
    t({ message: 'E', context: 'Compass point' }),
    t({ message: 'S', context: 'Compass point' }),
    t({ message: 'W', context: 'Compass point' }),
  ];
  const [ground, ink, gold] = isAligned
    ? [colors.feature, colors.onFeature, colors.onFeatureGold]
    : [colors.surface, colors.muted, colors.gold];
  const needle = isAligned ? colors.onFeature : colors.accent;
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
      <Circle r={98} fill={ground} stroke={isAligned ? colors.accent : gold} strokeWidth={isAligned ? 4 : 1.5} />
      {TICKS.map((angle) => (
        <Line
          key={angle}
          y1={-94}
          y2={angle % 30 ? -90 : -86}
          stroke={ink}
          strokeWidth={angle % 30 ? 0.5 : 1.2}
          transform={`rotate(${angle})`}
        />
      ))}
      {letters.map((letter, index) => (
        <Text
          key={index}
          y={-73}
          fontSize={11}
          fontWeight="600"
          fontFamily="sans-serif"
          textAnchor="middle"
          fill={index === 0 && !isAligned ? colors.danger : ink}
          transform={`rotate(${index * 90})`}
        >
          {letter}
        </Text>
      ))}
      {[0, 45].map((angle) => (
        <Rect
          key={angle}
          x={-22}
          y={-22}
          width={44}
          height={44}
          fill="none"
          stroke={gold}
          strokeWidth={0.7}
          transform={`rotate(${angle})`}
        />
      ))}
      {sunAzimuth !== undefined && (
        <G transform={`rotate(${sunAzimuth}) translate(0 -58)`}>
          <Circle r={5} fill={gold} />
          {RAYS.map((angle) => (
            <Line key={angle} y1={-7} y2={-10} stroke={gold} strokeWidth={1.4} transform={`rotate(${angle})`} />
          ))}
        </G>
      )}
      <G transform={`rotate(${bearing})`}>
        <Path d="M0 -44 L5 0 L0 12 L-5 0 Z" fill={needle} />
        <Line y1={-96} y2={-84} stroke={needle} strokeWidth={3} />
        <Circle cy={-57} r={13} fill={KAABA_GROUND} stroke={needle} strokeWidth={1.5} />
        <Rect x={-7} y={-64} width={14} height={14} rx={1} fill={KAABA_BLACK} />
        <Rect x={-7} y={-61} width={14} height={2} fill={KAABA_GOLD} />
        <Rect x={1.5} y={-56} width={3} height={5} fill={KAABA_GOLD} />
      </G>
      <Circle r={2} fill={ground} />
    </Svg>
  );
});
