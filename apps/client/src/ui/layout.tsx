import { Children, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { type Space, space, useWide } from './theme';

interface Props extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, style, ...props }: Props): ReactNode {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function Row({
  wrap,
  align = 'center',
  gap = 'sm',
  style,
  ...props
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

/** Side by side on a wide screen, and one under another on a phone. `shares` sets their widths. */
export function Columns({
  children,
  shares = [],
  gap = 'xxl',
}: {
  children: ReactNode;
  shares?: number[];
  gap?: Space;
}): ReactNode {
  const isWide = useWide();
  // Both widths have one tree, so turning a tablet or zooming keeps what she has typed or opened.
  const column = (index: number): ViewStyle =>
    isWide ? { flex: shares[index] ?? 1, minWidth: 0 } : { display: 'contents' };
  return (
    <Stack gap={gap} style={isWide && { flexDirection: 'row', alignItems: 'flex-start' }}>
      {Children.map(children, (child, index) => child && <View style={column(index)}>{child}</View>)}
    </Stack>
  );
}
