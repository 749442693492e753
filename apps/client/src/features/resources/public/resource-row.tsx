import type { Resource } from '@finlit/shared/resources/contract';
import { siteOf } from '@finlit/shared/resources/links';
import { type FileType, fileTypeNames, topicName } from '@finlit/shared/resources/names';
import { joinDetails } from '@finlit/shared/text/details';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import type { Glyph } from '#/ui/icon';
import { IconTile, ListRow } from '#/ui/list';
import { Text } from '#/ui/text';

const glyphs: Record<FileType, Glyph> = { pdf: FileText, link: Globe, video: CirclePlay };

interface Props {
  resource: Pick<Resource, 'id' | 'title' | 'url' | 'fileKey' | 'fileType' | 'topic'> & {
    sessionTitle?: string | null;
  };
  actions?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
}

export function ResourceRow({ resource, actions, children }: Props): ReactNode {
  const { id, title, url, fileKey, fileType, topic, sessionTitle } = resource;
  // A browser cannot show another site inside the app, so a screen in between would only cost a press.
  const opensInNewTab = process.env.EXPO_OS === 'web' && fileKey === null;
  return (
    <ListRow
      title={title}
      detail={joinDetails(fileTypeNames[fileType], topicName(topic), siteOf(url))}
      leading={<IconTile glyph={glyphs[fileType]} />}
      actions={actions}
      external={opensInNewTab}
      {...(opensInNewTab ? { onPress: () => void Linking.openURL(url) } : { href: `/resources/${id}` })}
    >
      {sessionTitle ? (
        <Text variant="small" color="muted">
          For “{sessionTitle}”
        </Text>
      ) : null}
      {children}
    </ListRow>
  );
}
