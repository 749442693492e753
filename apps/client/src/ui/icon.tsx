import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Color, useColors } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bring in all of them. */
export type Glyph = LucideIcon;

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({
  glyph: Drawing,
  color = 'ink',
  size = 20,
}: {
  glyph: Glyph;
  color?: Color;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} strokeWidth={2} />
    </View>
  );
}
