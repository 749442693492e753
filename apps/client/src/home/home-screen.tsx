import type { ReactNode } from 'react';
import { useMe } from '#/api/me';
import { Screen } from '#/ui/screen';

export function HomeScreen(): ReactNode {
  return <Screen title={`Hi, ${useMe().name.split(' ')[0]}`}>{null}</Screen>;
}
