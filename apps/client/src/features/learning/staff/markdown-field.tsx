import { toolMarker } from '@finlit/shared/learning/markdown';
import { toolCatalog, toolIds } from '@finlit/shared/tools/catalog';
import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactNode, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Button } from '#/ui/button';
import { optionsOf, Segments } from '#/ui/chips';
import { type Binding, Field, type Labelled, useInputStyle } from '#/ui/form/field';
import { OptionDialog } from '#/ui/form/select-field';
import { Row } from '#/ui/layout';
import { Text } from '#/ui/text';
import { space } from '#/ui/theme';
import { Markdown } from '../markdown';

const modes = optionsOf({ write: 'Write', preview: 'Preview' });
const tools = toolIds.map((id) => ({
  value: id,
  label: toolCatalog[id].title,
  detail: toolCatalog[id].question,
}));

interface Props extends Labelled, Binding<string> {
  lines: number;
  offersTools?: boolean;
}

export function MarkdownField({ label, hint, error, value, onChange, lines, offersTools }: Props): ReactNode {
  const [mode, setMode] = useState('write');
  const [isChoosingTool, setChoosingTool] = useState(false);
  const cursor = useRef<number>(undefined);
  const inputStyle = useInputStyle(error);
  const text = value ?? '';

  /** After the line that the cursor is on, or at the end. */
  function placeTool(id: string): void {
    const at = `${text}\n`.indexOf('\n', Math.min(cursor.current ?? text.length, text.length));
    onChange([text.slice(0, at).trim(), toolMarker(id), text.slice(at).trim()].filter(Boolean).join('\n\n'));
    setChoosingTool(false);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Segments label={`${label}: write or preview`} options={modes} value={mode} onChange={setMode} />
      {mode === 'write' ? (
        <TextInput
          multiline
          aria-label={label}
          aria-invalid={error !== undefined}
          value={text}
          onChangeText={onChange}
          onSelectionChange={({ nativeEvent }) => {
            cursor.current = nativeEvent.selection.end;
          }}
          style={[
            inputStyle,
            { height: 24 * lines + space.lg, lineHeight: 24, textAlignVertical: 'top', marginTop: space.xs },
          ]}
        />
      ) : (
        <View style={{ maxWidth: 720, paddingVertical: space.md }}>
          {text.trim() ? <Markdown source={text} /> : <Text color="muted">Nothing to preview yet.</Text>}
        </View>
      )}
      {offersTools && (
        <Row>
          <Button
            kind="secondary"
            compact
            icon={Calculator}
            label="Add a money tool"
            onPress={() => setChoosingTool(true)}
          />
        </Row>
      )}
      {isChoosingTool && (
        <OptionDialog
          title="Add a money tool"
          options={tools}
          chosen={[]}
          onPick={(tool) => placeTool(tool.value)}
          onClose={() => setChoosingTool(false)}
        />
      )}
    </Field>
  );
}
