import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { type Color, useColors } from './theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** A screen of this app. On the web it makes a real link. */
  href?: string;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  /** The fill under a pointer or a finger. Without one, it dims. */
  highlight?: Color;
}

const isWeb = process.env.EXPO_OS === 'web';

/** The base of everything that can be pressed. */
export function Tap({ href, onPress, style, highlight, ...props }: TapProps): ReactNode {
  const colors = useColors();

  function press(event?: GestureResponderEvent): void {
    const { ctrlKey, metaKey } = (event ?? {}) as Partial<MouseEvent>;
    if (href && (ctrlKey || metaKey)) return;
    onPress?.();
    if (!href) return;
    event?.preventDefault();
    router.navigate(href);
  }

  // react-native-web presses only buttons with the space bar, but people expect it of these roles too.
  function pressWithSpace(event: { key?: string; preventDefault(): void }): void {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    press();
  }
  const takesSpace = ['checkbox', 'radio', 'switch'].includes(props.role ?? '');

  return (
    <Pressable
      role={href ? 'link' : 'button'}
      {...(isWeb && {
        href: props.disabled ? undefined : href,
        onKeyDown: takesSpace ? pressWithSpace : undefined,
      })}
      {...props}
      onPress={press}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        (pressed || hovered) &&
          (highlight ? { backgroundColor: colors[highlight] } : { opacity: pressed ? 0.75 : 0.92 }),
      ]}
    />
  );
}
