import Svg, { Path } from 'react-native-svg';

export const PIN_WIDTH = 32;
export const PIN_HEIGHT = 42;

/** The tip is the centre of the bottom edge. */
export function MapPin({ color }: { color: string }) {
  return (
    <Svg width={PIN_WIDTH} height={PIN_HEIGHT} viewBox="0 0 32 42">
      <Path
        fill={color}
        fillRule="evenodd"
        d="M16 0a15 15 0 0 0-15 15c0 9.5 10.5 22 13.6 26.3a1.7 1.7 0 0 0 2.8 0C20.5 37 31 24.5 31 15A15 15 0 0 0 16 0Zm0 9.5a5.5 5.5 0 1 1 0 11 5.5 5.5 0 0 1 0-11Z"
      />
    </Svg>
  );
}
