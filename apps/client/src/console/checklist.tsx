import type { Overview } from '@finlit/shared/organization/contract';
import type { ReactNode } from 'react';
import { Button } from '#/ui/button';
import { BrandPanel } from '#/ui/figures';
import { Row, Stack } from '#/ui/layout';
import { ListRow, Section } from '#/ui/list';
import { Badge } from '#/ui/status';
import { Text } from '#/ui/text';

const steps: { done: keyof Overview['setup']; title: string; why: string; href: string }[] = [
  {
    done: 'named',
    title: 'Name your organization',
    why: 'Students see the name when they sign in.',
    href: '/console/organization',
  },
  {
    done: 'hasSchool',
    title: 'Add a school',
    why: 'Students find a program through their school.',
    href: '/console/schools',
  },
  {
    done: 'hasProgram',
    title: 'Create a program',
    why: 'Give it a term, dates and a number of seats.',
    href: '/console/programs',
  },
  {
    done: 'hasOpened',
    title: 'Open registration',
    why: 'Then students at that school can register.',
    href: '/console/programs',
  },
];

/** Leads an empty install to its first open program. */
export function Checklist({ setup }: { setup: Overview['setup'] }): ReactNode {
  const next = steps.find(({ done }) => !setup[done]);
  const doneCount = steps.filter(({ done }) => setup[done]).length;
  return (
    <>
      <BrandPanel>
        <Stack gap="xs">
          <Text variant="label" color="accent">
            {doneCount} of {steps.length} steps done
          </Text>
          <Text variant="lead" color="onBrand" level={2}>
            Open your first program
          </Text>
          <Text color="onBrandMuted">It takes about five minutes.</Text>
        </Stack>
        <Row>{next && <Button kind="accent" label={`Next: ${next.title}`} href={next.href} />}</Row>
      </BrandPanel>
      <Section title="Get started">
        {steps.map(({ done, title, why, href }, index) => (
          <ListRow
            key={done}
            title={title}
            detail={why}
            href={href}
            leading={
              <Text
                variant="title"
                color={setup[done] ? 'muted' : 'primary'}
                tabular
                style={{ minWidth: 24 }}
              >
                {index + 1}
              </Text>
            }
            trailing={setup[done] && <Badge label="Done" status="success" />}
          />
        ))}
      </Section>
    </>
  );
}
