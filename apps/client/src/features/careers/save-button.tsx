import type { PostingForMe } from '@finlit/shared/careers/contract';
import { type Stage, stageNames } from '@finlit/shared/careers/names';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactNode } from 'react';
import { useWrite } from '#/api/hooks';
import { deviceTimeZone } from '#/platform/time-zone';
import { toast } from '#/platform/toast';
import { ask } from '#/ui/ask';
import { Button, type ButtonProps } from '#/ui/button';

export function useTrack(id: string): (stage: Stage) => Promise<void> {
  const track = useWrite('PUT /me/saved-postings/:id');
  return async (stage) => {
    await track({ params: { id }, body: { stage, timeZone: deviceTimeZone() } });
    toast(stage === 'saved' ? 'Saved to your list' : `Moved to ${stageNames[stage]}`);
  };
}

export function SaveButton({
  posting: { id, title, stage },
  kind,
  iconOnly,
}: { posting: PostingForMe } & Pick<ButtonProps, 'kind' | 'iconOnly'>): ReactNode {
  const track = useTrack(id);
  const untrack = useWrite('DELETE /me/saved-postings/:id');

  async function unsave(reached: Stage): Promise<void> {
    const question = {
      title: 'Take it off your list?',
      message: `You marked ${title} as "${stageNames[reached]}". That will be forgotten too.`,
      action: 'Take it off',
      destructive: true,
    };
    if (reached !== 'saved' && !(await ask(question))) return;
    await untrack({ params: { id } });
    toast('Taken off your list');
  }

  const label = stage ? 'Unsave' : 'Save';
  return (
    <Button
      kind={iconOnly && stage ? 'primary' : kind}
      icon={stage ? BookmarkCheck : Bookmark}
      iconOnly={iconOnly}
      label={label}
      fullLabel={iconOnly ? `${label} ${title}` : label}
      needsNetwork
      onPress={() => (stage ? unsave(stage) : track('saved'))}
    />
  );
}
