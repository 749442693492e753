import { formatDay } from '@finlit/shared/time/format';
import { type ReactNode, useState } from 'react';
import { useRead } from '#/api/hooks';
import { Button } from '#/ui/button';
import { formatDayOf } from '#/ui/format-when';
import { Fact, Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Text } from '#/ui/text';
import { CheckBadge } from '../staff/badges';
import { CheckDialog } from '../staff/check-dialog';

/** For the console's page on a volunteer, an alumna or a staff member. */
export function ClearancePanel({ userId }: { userId: string }): ReactNode {
  const clearance = useRead('GET /users/:id/background-check', { params: { id: userId } });
  const [isEditing, setEditing] = useState(false);
  const { data } = clearance;
  if (data?.role === 'student' || data?.underAge) return null;
  return (
    <Section
      title="Clearance"
      action={
        data && (
          <Button
            kind="quiet"
            compact
            label={data.expiresOn ? 'Update check' : 'Record check'}
            onPress={() => setEditing(true)}
            needsNetwork
          />
        )
      }
    >
      <QueryView query={clearance} skeletonRows={2}>
        {({ standing, clearedOn, expiresOn, conductAcceptedAt }) => (
          <>
            <Fact label="Background check">
              <CheckBadge standing={standing} />
              {clearedOn && expiresOn && (
                <Text>
                  {formatDay(clearedOn, 'medium')} through {formatDay(expiresOn, 'medium')}
                </Text>
              )}
            </Fact>
            <Fact label="Code of conduct">
              {conductAcceptedAt ? `Accepted ${formatDayOf(conductAcceptedAt)}` : 'Not accepted yet'}
            </Fact>
          </>
        )}
      </QueryView>
      {isEditing && data && <CheckDialog clearance={data} onClose={() => setEditing(false)} />}
    </Section>
  );
}
