import { stageNames, stages } from '@finlit/shared/careers/names';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useList } from '#/api/hooks';
import { EmptyState } from '#/ui/empty-state';
import { Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Notice } from '#/ui/status';
import { PostingRow } from './posting-parts';

const furthestFirst = [...stages].reverse();

export function MyList(): ReactNode {
  const saved = useList('GET /me/saved-postings', {}, { keepOffline: true });
  const empty = (
    <EmptyState icon={Bookmark} title="Nothing saved yet" message="Save an opening to track it here." />
  );
  return (
    <>
      <QueryView query={saved} empty={empty}>
        {(postings) =>
          furthestFirst
            .filter((stage) => postings.some((posting) => posting.stage === stage))
            .map((stage) => (
              <Section key={stage} title={stageNames[stage]}>
                {postings
                  .filter((posting) => posting.stage === stage)
                  .map((posting) => (
                    <PostingRow key={posting.id} posting={{ ...posting, stage: null }} />
                  ))}
              </Section>
            ))
        }
      </QueryView>
      <Notice status="neutral" icon={Lock}>
        Only you can see this list. Staff and employers can't.
      </Notice>
    </>
  );
}
