import type { CallArguments, CallOf } from '@finlit/shared/api/types';
import type { ExportKey } from '@finlit/shared/exports/contract';
import { dayAt } from '@finlit/shared/time/days';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { requestFile } from '#/api/client';
import { saveFile } from '#/platform/save-file';
import { deviceTimeZone } from '#/platform/time-zone';
import { Button } from '#/ui/button';
import { useWide } from '#/ui/theme';

/** Saves every row of a console table. Give it the same `query` as the table's list. */
export function ExportButton<Key extends ExportKey>({
  route,
  ...call
}: { route: Key } & CallOf<Key>): ReactNode {
  async function save(): Promise<void> {
    const content = await requestFile(route, ...([call] as unknown as CallArguments<Key>));
    const name = `${route.split('/')[2]}-${dayAt(Date.now(), deviceTimeZone())}.csv`;
    await saveFile({ name, mediaType: 'text/csv', content });
  }
  return (
    <Button
      kind="quiet"
      icon={Download}
      iconOnly={!useWide()}
      label="Export"
      fullLabel="Export to CSV"
      needsNetwork
      onPress={save}
    />
  );
}
