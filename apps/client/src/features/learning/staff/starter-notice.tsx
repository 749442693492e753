import type { ReactNode } from 'react';
import { Notice } from '#/ui/status';

export function StarterNotice(): ReactNode {
  return (
    <Notice status="warning" title="Starter lessons are model-written">
      An AI model wrote them. Review each one before teaching it, and edit it to suit your students.
    </Notice>
  );
}
