import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme';

/** Three rising bars over a ledger's double rule. It is drawn for the brand colour. */
export function Logo({ size = 32 }: { size?: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Path d="M2 15h8v8H2zM12 9h8v14h-8z" fill={colors.onBrand} />
      <Path d="M22 1h8v22h-8zM2 25.5h28v2H2zM2 29h28v2H2z" fill={colors.accent} />
    </Svg>
  );
}
