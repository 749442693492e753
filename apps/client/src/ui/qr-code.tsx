import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { paperColors } from './theme';

/** A QR code as one SVG path, a unit to a square, with the blank margin that scanners need. */
function drawQrCode(text: string): { size: number; path: string } {
  const { size, data } = encode(text, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return { size, path: squares.join('') };
}

/** For a page that is printed. */
export function qrCodeMarkup(text: string): string {
  const { size, path } = drawQrCode(text);
  return `<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges" role="img" aria-label="QR code"><path d="${path}"/></svg>`;
}

/** Dark on light in either theme, as not every scanner reads the reverse. */
export function QrCode({
  link,
  label,
  width = 132,
}: {
  link: string;
  label: string;
  width?: number;
}): ReactNode {
  const { size, path } = useMemo(() => drawQrCode(link), [link]);
  return (
    <View role="img" aria-label={label}>
      <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={paperColors.ground} />
        <Path d={path} fill={paperColors.ink} />
      </Svg>
    </View>
  );
}
