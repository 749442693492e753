import type { MyCohort } from '@finlit/shared/cohort/contract';
import { limits } from '@finlit/shared/limits';
import { formatCount } from '@finlit/shared/text/counts';
import { type ReactNode, useState } from 'react';
import { useList } from '#/api/hooks';
import { Button } from '#/ui/button';
import { BrandPanel, Figure } from '#/ui/figures';
import { Row, Stack } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { Notice } from '#/ui/status';
import { Text } from '#/ui/text';
import { MemberList } from './member-list';

/** The first page came with the cohort. The rest is fetched only if she asks. */
function Members({ cohort: { id, members } }: { cohort: MyCohort }): ReactNode {
  const [wantsMore, setWantsMore] = useState(false);
  const query = { limit: limits.largestPageSize };
  const all = useList('GET /cohorts/:id/members', { params: { id }, query }, { enabled: wantsMore });
  const askForMore = { load: () => setWantsMore(true), isLoading: wantsMore && !all.error };
  const firstPage = { ...all, data: members.items, more: members.nextCursor ? askForMore : undefined };
  return (
    <QueryView query={wantsMore && all.data ? all : firstPage}>
      {(items) => <MemberList members={items} />}
    </QueryView>
  );
}

export function CohortView({ cohort }: { cohort: MyCohort }): ReactNode {
  const { name, programId, programTitle, term, schoolName, past, memberCount, needsConsent, needsClearance } =
    cohort;
  return (
    <>
      <BrandPanel>
        <Row gap="lg" align="flex-end">
          <Stack gap="xs" grow>
            <Text variant="label" color="accent">
              {past ? `${term} · Finished` : term}
            </Text>
            <Text variant="lead" color="onBrand" level={2}>
              {programTitle}
            </Text>
            <Text color="onBrandMuted">
              {name} · {schoolName}
            </Text>
          </Stack>
          {!needsConsent && (
            <Figure
              onBrand
              value={formatCount(memberCount)}
              label={memberCount === 1 ? 'member' : 'members'}
            />
          )}
        </Row>
      </BrandPanel>
      {needsConsent && (
        <Notice
          status="warning"
          title="We need your guardian's consent"
          action={
            <Button kind="secondary" compact label="Open the program" href={`/programs/${programId}`} />
          }
        >
          You keep your seat. You'll see your cohort, and they'll see you, once your guardian has signed.
        </Notice>
      )}
      {needsClearance && (
        <Notice title="Students' contact details are hidden">
          You'll see what they share, and they'll see what you share, once staff have recorded a current
          background check for you.
        </Notice>
      )}
      <Members cohort={cohort} />
    </>
  );
}
