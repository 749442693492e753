import type { ReactNode } from 'react';
import { ListRow, Section } from '#/ui/list';
import { Screen } from '#/ui/screen';
import { consoleGroups } from './sections';

export function ConsoleScreen(): ReactNode {
  return (
    <Screen title="Console">
      {consoleGroups.map(({ title, sections }) => (
        <Section key={title} title={title}>
          {sections.map(({ label, detail, href }) => (
            <ListRow key={href} title={label} detail={detail} href={href} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
