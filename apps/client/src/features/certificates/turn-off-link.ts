import { useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { ask, Declined } from '#/ui/ask';

export function useTurnOffLink(): (id: string) => Promise<void> {
  const revoke = useWrite('DELETE /certificates/:id/link');
  return async (id) => {
    const message = 'It stops working for everyone who has it, also where it is printed on a PDF.';
    if (!(await ask({ title: 'Turn off this link?', message, action: 'Turn it off', destructive: true })))
      throw new Declined();
    await revoke({ params: { id } });
    toast('Link turned off');
  };
}
