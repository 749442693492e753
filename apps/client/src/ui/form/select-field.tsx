import { matchesText } from '@finlit/shared/text/search';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Loaded } from '#/api/hooks';
import { Button } from '../button';
import type { Option } from '../chips';
import { Dialog } from '../dialog';
import { Icon } from '../icon';
import { Stack } from '../layout';
import { QueryView } from '../query-view';
import { SearchBox } from '../search-box';
import { Tap } from '../tap';
import { Text } from '../text';
import { space, useColors } from '../theme';
import { type Binding, Field, type Labelled } from './field';
import { PickerButton } from './picker-button';

/** A fixed list, or a hook that asks the server for what matches a search. */
export type OptionSource<Value extends string = string> =
  readonly Option<Value>[] | ((search: string) => Loaded<Option<Value>[]>);

/** Turns a list from `useList` into options. */
export function asOptions<Item>(list: Loaded<Item[]>, toOption: (item: Item) => Option): Loaded<Option[]> {
  return { ...list, data: list.data?.map(toOption) };
}

function hookFor<Value extends string>(
  source: OptionSource<Value>,
): (search: string) => Loaded<Option<Value>[]> {
  if (typeof source === 'function') return source;
  return (search) => ({
    data: source.filter(({ label, detail }) => matchesText(`${label} ${detail ?? ''}`, search)).slice(0, 60),
    error: null,
    refetch: async () => {},
  });
}

interface DialogProps<Value extends string> {
  title: string;
  options: OptionSource<Value>;
  chosen: readonly Value[];
  onPick(option: Option<Value>): void;
  onClose(): void;
  footer?: ReactNode;
  /** What to do when there is nothing to choose from. */
  emptyHint?: string;
}

export function OptionDialog<Value extends string>({
  title,
  options,
  chosen,
  onPick,
  onClose,
  footer,
  emptyHint = 'There is nothing to choose from yet.',
}: DialogProps<Value>): ReactNode {
  const colors = useColors();
  const [search, setSearch] = useState('');
  const useOptions = hookFor(options);
  const isSearchable = typeof options === 'function' || options.length > 12;
  return (
    <Dialog title={title} onClose={onClose} footer={footer} tall={isSearchable}>
      {isSearchable && <SearchBox label="Search" onSearch={setSearch} autoFocus />}
      <QueryView
        query={useOptions(search)}
        empty={<Text color="muted">{search ? 'Nothing matches. Try fewer words.' : emptyHint}</Text>}
      >
        {(found) => (
          <View>
            {found.map((option) => (
              <Tap
                key={option.value}
                role="checkbox"
                aria-checked={chosen.includes(option.value)}
                highlight="wash"
                onPress={() => onPick(option)}
                style={{
                  flexDirection: 'row',
                  alignItems: 'center',
                  minHeight: 48,
                  paddingVertical: space.sm,
                  borderBottomWidth: 1,
                  borderColor: colors.rule,
                }}
              >
                <Stack gap="none" grow>
                  <Text>{option.label}</Text>
                  {option.detail ? (
                    <Text variant="small" color="muted">
                      {option.detail}
                    </Text>
                  ) : null}
                </Stack>
                {chosen.includes(option.value) && <Icon glyph={Check} color="primary" />}
              </Tap>
            ))}
          </View>
        )}
      </QueryView>
    </Dialog>
  );
}

interface SelectProps<Value extends string = string> extends Labelled {
  options: OptionSource<Value>;
  /** Names for values that the form starts with, where the options come from the server. */
  known?: readonly Option<Value>[];
  placeholder?: string;
  emptyHint?: string;
}

function useNames<Value extends string>({ options, known = [] }: SelectProps<Value>) {
  const [picked, setPicked] = useState<Option<Value>[]>([]);
  const all = [...picked, ...known, ...(typeof options === 'function' ? [] : options)];
  return {
    nameOf: (value: Value | null | undefined) => all.find((option) => option.value === value)?.label,
    remember: (option: Option<Value>) => setPicked([...picked, option]),
  };
}

export interface SingleSelectProps<Value extends string = string> extends SelectProps<Value>, Binding<Value> {
  /** A way out under the list, such as "Any school" or "My school isn't listed". */
  otherwise?: { label: string; onPress(): void };
}

export function SelectField<Value extends string>(props: SingleSelectProps<Value>): ReactNode {
  const { label, hint, error, value, onChange, options, placeholder, otherwise } = props;
  const [isOpen, setOpen] = useState(false);
  const { nameOf, remember } = useNames(props);
  const close = (): void => setOpen(false);

  function pick(option: Option<Value>): void {
    remember(option);
    onChange(option.value);
    close();
  }
  function takeWayOut(): void {
    close();
    otherwise?.onPress();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        shown={nameOf(value)}
        placeholder={placeholder}
        error={error}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          chosen={value ? [value] : []}
          onPick={pick}
          emptyHint={props.emptyHint}
          onClose={close}
          footer={otherwise && <Button kind="secondary" label={otherwise.label} onPress={takeWayOut} />}
        />
      )}
    </Field>
  );
}

export function MultiSelectField<Value extends string>(
  props: SelectProps<Value> & Binding<Value[]>,
): ReactNode {
  const { label, hint, error, value, onChange, options, placeholder } = props;
  const [isOpen, setOpen] = useState(false);
  const { nameOf, remember } = useNames(props);
  const chosen = value ?? [];
  const close = (): void => setOpen(false);

  function toggle(option: Option<Value>): void {
    remember(option);
    onChange(
      chosen.includes(option.value)
        ? chosen.filter((other) => other !== option.value)
        : [...chosen, option.value],
    );
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        shown={chosen.length > 3 ? `${chosen.length} chosen` : chosen.map(nameOf).join(', ')}
        placeholder={placeholder}
        error={error}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          chosen={chosen}
          onPick={toggle}
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        />
      )}
    </Field>
  );
}
