import type { ReactNode } from 'react';
import { Button } from '#/ui/button';
import { useNext, withNext } from './public/next';

export function CardButton(): ReactNode {
  return <Button kind="secondary" label="I have a sign-in card" href={withNext('/card', useNext())} />;
}
