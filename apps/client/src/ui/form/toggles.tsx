import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Stack } from '../layout';
import { Tap } from '../tap';
import { Text } from '../text';
import { radius, space, touchTarget, useColors } from '../theme';
import type { Binding, Labelled } from './field';

interface Props extends Labelled, Binding<boolean> {
  disabled?: boolean;
}

const line = { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touchTarget } as const;

function Words({ label, hint, error, disabled }: Props): ReactNode {
  return (
    <Stack gap="none" grow>
      <Text color={disabled ? 'muted' : 'ink'}>{label}</Text>
      {hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The whole line is the target, which the platform's own small switch cannot offer. */
export function Toggle(props: Props): ReactNode {
  const { label, value, onChange, disabled } = props;
  const colors = useColors();
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={line}
    >
      <Words {...props} />
      <View
        style={{
          width: 50,
          padding: 3,
          borderRadius: radius.round,
          opacity: disabled ? 0.4 : 1,
          alignItems: value ? 'flex-end' : 'flex-start',
          backgroundColor: value ? colors.primary : colors.border,
        }}
      >
        <View style={{ width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.ground }} />
      </View>
    </Tap>
  );
}

export function Checkbox(props: Props & { hideLabel?: boolean }): ReactNode {
  const { label, value, onChange, disabled, hideLabel } = props;
  const colors = useColors();
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[line, { minWidth: touchTarget }]}
    >
      <View
        style={{
          width: 22,
          height: 22,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radius.small,
          borderWidth: 2,
          borderColor: value ? colors.primary : colors.border,
          backgroundColor: value ? colors.primary : undefined,
        }}
      >
        {value && <Icon glyph={Check} color="onPrimary" size={16} />}
      </View>
      {!hideLabel && <Words {...props} />}
    </Tap>
  );
}
