import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { PALETTES } from '@/constants/theme';

const GROUND = PALETTES.dark.background;
const WINDOW_LIGHT = '#FFD98A';
const ROOF = '#2B2420';
// Both paths have their origin at the base and are 100 units tall.
const PINE = 'M0-100 19-62H9L28-32H13L34-6H3V6H-3V-6H-34L-13-32H-28L-9-62H-19Z';
const WALLS = 'M-52 0V-54L0-96 52-54V0Z';
const STARS = [
  [48, 150],
  [120, 196],
  [205, 118],
  [268, 170],
  [338, 132],
  [362, 214],
  [170, 240],
] as const;

function renderPine(x: number, y: number, scale: number, color: string) {
  return <Path d={PINE} fill={color} transform={`translate(${x} ${y}) scale(${scale})`} />;
}

function renderHouse(x: number, y: number, scale: number, color: string) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Rect x={24} y={-101} width={12} height={32} rx={1.5} fill={ROOF} />
      <Path d={WALLS} fill={color} />
      <Path
        d="M-63-47 0-99 63-47"
        fill="none"
        stroke={ROOF}
        strokeWidth={10}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={-38} y={-39} width={28} height={23} rx={3} fill={WINDOW_LIGHT} />
      <Path d="M-24-39V-16M-38-27.5H-10" stroke={color} strokeWidth={2} />
      <Path d="M10 0V-35a4 4 0 0 1 4-4H28a4 4 0 0 1 4 4V0Z" fill={ROOF} />
      <Circle cy={-62} r={7.5} fill={WINDOW_LIGHT} />
    </G>
  );
}

/** The town at dusk. It fills its parent, and its bottom edge fades into the dark background. */
export function WelcomeIllustration() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 560"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#27303F" />
          <Stop offset="0.55" stopColor="#7A5A55" />
          <Stop offset="0.9" stopColor="#E3A06E" />
        </LinearGradient>
        <LinearGradient id="meadow" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#30483A" />
          <Stop offset="0.95" stopColor={GROUND} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={420} fill="url(#sky)" />
      {STARS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={1.2} fill="#FBEBCB" opacity={0.7} />
      ))}
      <Circle cx={268} cy={350} r={64} fill="#FBDCA8" opacity={0.18} />
      <Circle cx={268} cy={350} r={48} fill="#FBDCA8" />
      <Path d="M0 366C50 338 110 342 175 368S300 384 390 350V470H0Z" fill="#87785F" />
      {renderPine(30, 382, 0.7, '#5C6750')}
      {renderPine(66, 376, 0.54, '#5C6750')}
      {renderPine(360, 384, 0.66, '#5C6750')}
      <Path d="M0 404C70 380 150 420 230 408S340 390 390 398V500H0Z" fill="#4B5E4A" />
      {renderHouse(292, 424, 0.6, '#C2B095')}
      <Path d="M0 462C90 436 190 442 270 458S360 466 390 460V561H0Z" fill="url(#meadow)" />
      {renderHouse(150, 468, 1.1, '#EADBC0')}
      {renderPine(34, 494, 1.55, '#1B2A23')}
      {renderPine(368, 500, 1.5, '#1B2A23')}
    </Svg>
  );
}
