import type { ReactNode } from 'react';
import { useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';

/** For her row in a list, such as when she has moved up from the waitlist unverified. */
export function VerifyButton({ id, name }: { id: string; name: string }): ReactNode {
  const verify = useWrite('POST /users/:id/verify');
  return (
    <Button
      compact
      label="Verify"
      fullLabel={`Verify ${name}`}
      onPress={() => verify({ params: { id } }).then(() => toast(`${name} verified`))}
      needsNetwork
    />
  );
}
