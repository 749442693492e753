import { checkInput } from '@finlit/shared/input/check';
import type { ObjectSchema } from 'joi';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  type PathValue,
  useForm as useHookForm,
} from 'react-hook-form';
import { ApiFailure, describeFailure, hasCode } from '#/api/failure';
import { Declined } from '../ask';
import type { Binding } from './field';

/** A number is typed as text, and the schema converts it. */
type Typed<Value> = NonNullable<Value> extends number ? string : NonNullable<Value>;

export interface FormStatus {
  submit(): Promise<void>;
  isSubmitting: boolean;
  isDirty: boolean;
  /** Why the last attempt failed, where no field on the screen says so. */
  failure: string | null;
  /** The record changed under her. Saving again puts her values over the other person's. */
  isStale: boolean;
}

export interface Form<Values extends FieldValues> extends FormStatus {
  values: Partial<Values>;
  field<Name extends Path<Values>>(name: Name): Binding<Typed<PathValue<Values, Name>>>;
  set<Name extends Path<Values>>(name: Name, value: PathValue<Values, Name> | undefined): void;
}

interface Options<Values extends FieldValues> {
  /** The schema that the server checks too. */
  schema: ObjectSchema<Values>;
  /** Only keys of the schema. Put the record's `version` here to have a stale edit refused. */
  initial: DefaultValues<Values>;
  /** Gets checked values. An ApiFailure's messages appear at their fields, and what she typed stays. */
  onSubmit(values: Values): Promise<unknown>;
}

export function useForm<Values extends FieldValues>({
  schema,
  initial,
  onSubmit,
}: Options<Values>): Form<Values> {
  const form = useHookForm<Values>({ defaultValues: initial });
  const { errors, isDirty } = form.formState;
  const values = form.watch();
  const [failure, setFailure] = useState<unknown>(null);
  const [isSubmitting, setSubmitting] = useState(false);
  const isUnderWay = useRef(false);
  const isStale = hasCode(failure, 'stale');
  const shownFields = new Set<string>();

  const set: Form<Values>['set'] = (name, value) => {
    form.setValue(name, value as never, { shouldDirty: true });
    form.clearErrors(name);
  };

  /** A message about `roles.0` belongs at the field `roles`. */
  function place(error: unknown): void {
    let unplaced = error instanceof ApiFailure && Object.keys(error.fields).length > 0 ? null : error;
    for (const [path, message] of Object.entries(error instanceof ApiFailure ? error.fields : {})) {
      const name = shownFields.has(path)
        ? path
        : [...shownFields].find((shown) => path.startsWith(`${shown}.`));
      if (name) form.setError(name as Path<Values>, { message });
      else unplaced = new ApiFailure({ status: 400, detail: message });
    }
    setFailure(unplaced);
  }

  async function submit(): Promise<void> {
    if (isUnderWay.current) return;
    form.clearErrors();
    const typed = form.getValues();
    const checked = checkInput(schema, isStale ? { ...typed, version: undefined } : typed);
    if (!checked.ok) return place(new ApiFailure({ status: 400, detail: '', fields: checked.fields }));
    isUnderWay.current = true;
    setSubmitting(true);
    try {
      await onSubmit(checked.value);
      setFailure(null);
      form.reset(typed, { keepValues: true });
    } catch (error) {
      if (!(error instanceof Declined)) place(error);
    }
    isUnderWay.current = false;
    setSubmitting(false);
  }

  const fieldsHaveErrors = Object.keys(errors).length > 0;
  const fallback = fieldsHaveErrors && Object.keys(values).length > 4 ? 'Check the marked fields.' : null;
  return {
    values,
    set,
    submit,
    isSubmitting,
    isDirty,
    isStale,
    failure: failure ? describeFailure(failure) : fallback,
    field(name) {
      shownFields.add(name);
      return {
        value: get(values, name),
        error: (get(errors, name) as { message?: string } | undefined)?.message,
        onChange: (value) => set(name, value as never),
        onSubmit: () => void submit(),
      };
    },
  };
}
