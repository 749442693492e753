import type { ReactNode } from 'react';
import { Linking, Text as NativeText, type TextStyle } from 'react-native';
import { splitAtLinks } from './split-at-links';
import { Text } from './text';
import { useColors } from './theme';

/** Words inside a line of text that open another site. `href` must be http(s). */
export function InlineLink({
  href,
  style,
  children,
}: {
  href: string;
  style?: TextStyle;
  children: string;
}): ReactNode {
  const opener =
    process.env.EXPO_OS === 'web'
      ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => void Linking.openURL(href) };
  return (
    <NativeText
      role="link"
      {...opener}
      style={[style, { color: useColors().primary, textDecorationLine: 'underline' }]}
    >
      {children}
    </NativeText>
  );
}

/** Text from staff, as it was typed, in which each web address can be pressed. */
export function LinkedText({ children }: { children: string }): ReactNode {
  return (
    <Text selectable>
      {splitAtLinks(children).map(({ at, text, isLink }) =>
        isLink ? (
          <InlineLink key={at} href={text}>
            {text}
          </InlineLink>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
