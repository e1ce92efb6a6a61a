import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type Palette = Theme['storefront'];

// The shop occupies the square from (0, 0) to (120, 120). The scene extends 240 units to each side
// and is cropped, so the shop stays whole and centred at any aspect ratio from 1:1 to 4:1.
const VIEW_BOXES = {
  /** Without scenery, which would be noise in a small frame. */
  closeUp: '-240 14 600 98',
  standard: '-240 0 600 120',
  /** With more sky, for a header that has the status bar and buttons over it. */
  panorama: '-240 -34 600 150',
};

export type Framing = keyof typeof VIEW_BOXES;

const AWNING_STRIPE_COUNT = 7;
const DISTANT_HOUSE_POSITIONS = [-228, -176, -118, -66, -18, 104, 150, 206, 258, 312];

/** A Jiangnan shop with a tiled roof, an awning and lanterns. It fills its parent. */
export const StorefrontArtwork = memo(function StorefrontArtwork({
  framing,
}: {
  framing: Framing;
}) {
  const { storefront: palette, isDark } = useTheme();
  return (
    <LinearGradient
      testID="store-placeholder"
      colors={[palette.skyTop, palette.skyBottom]}
      style={StyleSheet.absoluteFill}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOXES[framing]}
        preserveAspectRatio="xMidYMid slice"
      >
        {framing !== 'closeUp' && <Scenery palette={palette} isNight={isDark} />}
        <Rect x={-240} y={100} width={600} height={24} fill={palette.ground} />
        <Building palette={palette} />
        <Awning palette={palette} />
        <Lantern x={21} palette={palette} />
        <Lantern x={99} palette={palette} />
      </Svg>
    </LinearGradient>
  );
});

function Scenery({ palette, isNight }: { palette: Palette; isNight: boolean }) {
  return (
    <G>
      {isNight ? (
        <G fill={palette.celestialBody}>
          <Path d="M101 9a7.5 7.5 0 1 0 8 10 6.5 6.5 0 0 1-8-10z" />
          <Circle cx={16} cy={15} r={1} />
          <Circle cx={36} cy={9} r={0.7} />
          <Circle cx={76} cy={13} r={0.7} />
          <Circle cx={-22} cy={30} r={0.9} />
          <Circle cx={140} cy={34} r={0.9} />
        </G>
      ) : (
        <G>
          <Circle cx={102} cy={17} r={7.5} fill={palette.celestialBody} />
          <Path
            d="M11 21a3.5 3.5 0 0 1 .5-7 5.5 5.5 0 0 1 10.3-1A4 4 0 1 1 23 21z"
            fill={palette.wall}
          />
        </G>
      )}
      {DISTANT_HOUSE_POSITIONS.map((x, index) => (
        <Path
          key={x}
          d={`M${x} 100V${index % 2 ? 80 : 72}h-2v-2h9v-7h-2v-2h24v2h-2v7h9v2h-2V100z`}
          fill={palette.skyline}
        />
      ))}
      {[-26, 146].map((x) => (
        <G key={x}>
          <Rect x={x - 1} y={88} width={2} height={12} fill={palette.frame} />
          <Ellipse cx={x} cy={83} rx={7} ry={9} fill={palette.foliage} />
        </G>
      ))}
    </G>
  );
}

function Building({ palette }: { palette: Palette }) {
  return (
    <G>
      <Rect x={29} y={38} width={62} height={62} fill={palette.wall} />
      <Rect x={29} y={38} width={62} height={5} fill={palette.wallShade} />
      <Rect x={29} y={58} width={62} height={11} fill={palette.wallShade} />
      <Path
        d="M16 33c8 2 15-1 20-7h48c5 6 12 9 20 7-2 5-6 7-11 7H27c-5 0-9-2-11-7z"
        fill={palette.roof}
      />
      <Path
        d="M32 21c2 2 4 2.5 7 2.5h42c3 0 5-.5 7-2.5 0 4-2 6-5 6H37c-3 0-5-2-5-6z"
        fill={palette.roof}
      />
      <Path
        d="M42 29l-4 8M51 29l-2 8M60 29v8M69 29l2 8M78 29l4 8"
        stroke={palette.awning}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <G fill={palette.glass} stroke={palette.frame} strokeWidth={2}>
        <Rect x={35} y={73} width={27} height={17} rx={2} />
        <Path d="M69 100V75a2 2 0 0 1 2-2h12a2 2 0 0 1 2 2v25z" />
      </G>
      <Path
        d="M40 86l7-9M46 86l3.5-4.5"
        stroke={palette.glassHighlight}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Circle cx={73} cy={88} r={1.2} fill={palette.frame} />
      <Rect x={24} y={99} width={72} height={3.5} rx={1.75} fill={palette.frame} />
      <Path d="M31 99a4.5 4.5 0 0 1 5-5 5 5 0 0 1 9 1 3.5 3.5 0 0 1 4 4z" fill={palette.foliage} />
    </G>
  );
}

function Awning({ palette }: { palette: Palette }) {
  return (
    <G>
      {Array.from({ length: AWNING_STRIPE_COUNT }, (_, index) => (
        <Path
          key={index}
          d={`M${32 + index * 8} 47h8L${36.5 + index * 9.4} 60a4.7 4.7 0 0 1-9.4 0z`}
          fill={index % 2 === 0 ? palette.awning : palette.awningStripe}
        />
      ))}
      <Rect x={30} y={45} width={60} height={3} rx={1.5} fill={palette.frame} />
    </G>
  );
}

function Lantern({ x, palette }: { x: number; palette: Palette }) {
  return (
    <G>
      <Path d={`M${x} 38v18`} stroke={palette.lanternTrim} strokeWidth={1} strokeLinecap="round" />
      <Rect x={x - 2} y={42} width={4} height={10} rx={1} fill={palette.lanternTrim} />
      <Ellipse cx={x} cy={47} rx={4.6} ry={3.9} fill={palette.lantern} />
    </G>
  );
}
