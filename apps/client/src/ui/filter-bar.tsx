import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Filter } from './address';
import { Button } from './button';
import { OptionDialog, type OptionSource } from './form/select-field';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { SearchBox } from './search-box';
import { Tap } from './tap';
import { Text } from './text';
import { radius, space, useColors, useWide } from './theme';

interface BarProps {
  filters: { field(name: 'search'): Filter; isActive: boolean; clear(): void };
  searchLabel: string;
  /** A `FilterMenu` for each other filter. */
  children?: ReactNode;
  /** A button that acts on whatever matches, such as Export. */
  action?: ReactNode;
}

/** A list's search and filters: one line on a wide screen, and two on a phone. */
export function FilterBar({ filters, searchLabel, children, action }: BarProps): ReactNode {
  const search = filters.field('search');
  const isWide = useWide();
  return (
    <Row wrap>
      <Row style={isWide ? { flexGrow: 1, flexBasis: 240, maxWidth: 400 } : { width: '100%' }}>
        <Stack grow>
          <SearchBox label={searchLabel} value={search.value} onSearch={search.onChange} />
        </Stack>
        {!isWide && action}
      </Row>
      {children}
      {filters.isActive && (
        <Button kind="quiet" compact label="Clear" fullLabel="Clear filters" onPress={filters.clear} />
      )}
      {isWide && <View style={{ marginLeft: 'auto' }}>{action}</View>}
    </Row>
  );
}

interface MenuProps<Value extends string> extends Filter<Value> {
  label: string;
  options: OptionSource<Value>;
  /** The name of the chosen option, where the options come from the server. */
  chosenName?: string;
}

/** Shows its label until something is chosen, and then the choice. */
export function FilterMenu<Value extends string>({
  label,
  options,
  chosenName,
  value,
  onChange,
}: MenuProps<Value>): ReactNode {
  const colors = useColors();
  const [isOpen, setOpen] = useState(false);
  const listed = typeof options === 'function' ? undefined : options.find((option) => option.value === value);
  const shown = value && (listed?.label ?? chosenName ?? `One ${label.toLowerCase()}`);
  const color = shown ? 'info' : 'ink';

  function choose(next: Value | undefined): void {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      <Tap
        aria-label={`${label}: ${shown ?? 'Any'}`}
        onPress={() => setOpen(true)}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: space.xs,
          minHeight: 48,
          maxWidth: 260,
          paddingHorizontal: space.md,
          borderRadius: radius.control,
          backgroundColor: shown ? colors.infoWash : colors.wash,
        }}
      >
        <Text variant="label" color={color} numberOfLines={2}>
          {shown ?? label}
        </Text>
        <Icon glyph={ChevronDown} color={color} size={18} />
      </Tap>
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          chosen={value ? [value] : []}
          onPick={(option) => choose(option.value)}
          onClose={() => setOpen(false)}
          footer={
            value && (
              <Button
                kind="secondary"
                label={`Any ${label.toLowerCase()}`}
                onPress={() => choose(undefined)}
              />
            )
          }
        />
      )}
    </>
  );
}
