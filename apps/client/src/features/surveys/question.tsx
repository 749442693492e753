import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import type { Option } from '#/ui/chips';
import type { Binding } from '#/ui/form/field';
import { Icon } from '#/ui/icon';
import { Row, Stack } from '#/ui/layout';
import { Tap } from '#/ui/tap';
import { Text } from '#/ui/text';
import { space, touchTarget, useColors } from '#/ui/theme';

interface Props extends Binding<string> {
  number?: number;
  prompt: string;
  options: Option[];
}

/** A question with one answer to a line, as choices can be whole sentences. */
export function Question({ number, prompt, options, value, error, onChange }: Props): ReactNode {
  const colors = useColors();
  return (
    <Stack gap="sm">
      <Row align="flex-start" gap="md">
        {number !== undefined && (
          <Text variant="lead" color="primary" tabular style={{ flexShrink: 0 }}>
            {number}
          </Text>
        )}
        <Text variant="strong" style={{ flex: 1, paddingTop: space.xs }}>
          {prompt}
        </Text>
      </Row>
      <Stack role="radiogroup" aria-label={prompt} gap="none">
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Tap
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={{
                flexDirection: 'row',
                alignItems: 'center',
                gap: space.md,
                minHeight: touchTarget + space.xs,
                padding: space.sm,
                borderBottomWidth: 1,
                borderColor: colors.rule,
                backgroundColor: isChosen ? colors.wash : undefined,
              }}
            >
              <Icon glyph={isChosen ? CircleDot : Circle} color={isChosen ? 'primary' : 'border'} />
              <Text variant={isChosen ? 'strong' : 'body'} style={{ flex: 1 }}>
                {option.label}
              </Text>
            </Tap>
          );
        })}
      </Stack>
      {error && (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      )}
    </Stack>
  );
}
