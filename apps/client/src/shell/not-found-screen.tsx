import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { Button } from '#/ui/button';
import { EmptyState } from '#/ui/empty-state';
import { Screen } from '#/ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon={Compass}
        title="Nothing is at this address"
        message="The link may be old or mistyped."
        action={<Button label="Go to Home" href="/" />}
      />
    </Screen>
  );
}
