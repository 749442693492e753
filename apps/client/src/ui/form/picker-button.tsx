import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { type Glyph, Icon } from '../icon';
import { Tap } from '../tap';
import { Text } from '../text';
import { space } from '../theme';
import { useInputStyle } from './field';

interface Props {
  label: string;
  /** The current choice in words. */
  shown: string | undefined;
  placeholder?: string;
  error?: string;
  icon?: Glyph;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  shown,
  placeholder = 'Choose',
  error,
  icon = ChevronDown,
  onPress,
}: Props): ReactNode {
  const { color, fontFamily, fontSize, ...box } = useInputStyle(error);
  return (
    <Tap
      aria-label={`${label}: ${shown || placeholder}`}
      onPress={onPress}
      style={[box, { flexDirection: 'row', alignItems: 'center', gap: space.sm }]}
    >
      <Text color={shown ? 'ink' : 'muted'} numberOfLines={2} style={{ flex: 1 }}>
        {shown || placeholder}
      </Text>
      <Icon glyph={icon} color="muted" />
    </Tap>
  );
}
