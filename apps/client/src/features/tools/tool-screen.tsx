import { isToolId, toolCatalog } from '@finlit/shared/tools/catalog';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '#/ui/screen';
import { useWide } from '#/ui/theme';
import { MoneyTool } from './public/money-tool';
import { ToolList } from './public/tool-list';

const back = '/learn?view=tools';

export function ToolScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isWide = useWide();
  if (!isToolId(id)) {
    return (
      <Screen title="We couldn't find that tool" subtitle="Try one of these." back={back}>
        <ToolList />
      </Screen>
    );
  }
  // On a phone, the room goes to keeping the chart and the sliders in view together.
  return (
    <Screen
      title={toolCatalog[id].title}
      subtitle={isWide ? toolCatalog[id].question : null}
      back={back}
      width="wide"
    >
      <MoneyTool id={id} standalone />
    </Screen>
  );
}
