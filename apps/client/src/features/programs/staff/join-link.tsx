import type { Program } from '@finlit/shared/programs/contract';
import { setStringAsync } from 'expo-clipboard';
import Link from 'lucide-react-native/icons/link';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useConfig } from '#/api/me';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';
import { Row, Stack } from '#/ui/layout';
import { Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Text } from '#/ui/text';
import { paperColors } from '#/ui/theme';
import { drawQrCode, joinLinkOf, printPosters } from './poster';

/** Dark on light in either theme, as not every scanner reads the reverse. */
function QrCode({ link }: { link: string }): ReactNode {
  const { size, path } = useMemo(() => drawQrCode(link), [link]);
  return (
    <View role="img" aria-label="QR code of the join link">
      <Svg width={132} height={132} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={paperColors.ground} />
        <Path d={path} fill={paperColors.ink} />
      </Svg>
    </View>
  );
}

async function copyLink(link: string): Promise<void> {
  if (!(await setStringAsync(link))) throw new Error('The clipboard is not available');
  toast('Link copied');
}

export function JoinLink({ program }: { program: Program }): ReactNode {
  return (
    <Section title="Join link" padded>
      <QueryView query={useConfig()} skeletonRows={1}>
        {(config) => {
          const link = joinLinkOf(program, config);
          return (
            <>
              <Row gap="lg">
                <QrCode link={link} />
                <Stack gap="sm" grow>
                  <Text variant="small">
                    It takes a student through sign-up to this program, with her school filled in.
                  </Text>
                  <Text variant="caption" color="muted" selectable>
                    {link}
                  </Text>
                </Stack>
              </Row>
              <Row wrap>
                <Button
                  kind="secondary"
                  compact
                  icon={Link}
                  label="Copy link"
                  onPress={() => copyLink(link)}
                />
                <Button
                  kind="secondary"
                  compact
                  icon={Printer}
                  label="Print poster"
                  onPress={() => printPosters([program], config)}
                />
              </Row>
            </>
          );
        }}
      </QueryView>
    </Section>
  );
}
