import type { ReactNode } from 'react';
import { toast } from '#/platform/toast';
import { ask, type Question } from './ask';
import { Button, type ButtonProps } from './button';

interface Props extends Pick<ButtonProps, 'compact'> {
  label?: string;
  question: Omit<Question, 'destructive'>;
  remove(): Promise<unknown>;
  /** The toast. */
  done: string;
  onDone?(): void;
}

/** Says what will be lost, asks, and only then acts. */
export function DeleteButton({
  label = 'Delete',
  question,
  remove,
  done,
  onDone,
  compact,
}: Props): ReactNode {
  async function press(): Promise<void> {
    if (!(await ask({ ...question, destructive: true }))) return;
    await remove();
    toast(done);
    onDone?.();
  }
  return <Button kind="danger" label={label} compact={compact} onPress={press} needsNetwork />;
}
