import { toolMarker } from '@finlit/shared/learning/markdown';
import { isToolId, toolCatalog } from '@finlit/shared/tools/catalog';
import type { ReactNode } from 'react';
import { MoneyTool } from '#/features/tools/public/money-tool';
import { Section } from '#/ui/list';
import { Text } from '#/ui/text';

/** A marker that names no tool stays as it was typed, so that its writer sees the slip in the preview. */
export function LessonTool({ id }: { id: string }): ReactNode {
  if (!isToolId(id)) return <Text>{toolMarker(id)}</Text>;
  return (
    <Section title={toolCatalog[id].title} padded>
      <MoneyTool id={id} />
    </Section>
  );
}
