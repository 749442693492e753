import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useList } from '#/api/hooks';
import { useMe } from '#/api/me';
import { Button } from '#/ui/button';
import { EmptyState } from '#/ui/empty-state';
import { Row } from '#/ui/layout';
import { Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Notice } from '#/ui/status';
import { PostingRow } from './posting-parts';

export function MySuggestions(): ReactNode {
  const { verified } = useMe();
  const suggestions = useList('GET /me/suggested-postings', {}, { keepOffline: true });
  if (!verified) return <Notice>You can suggest postings once staff have verified your account.</Notice>;
  const suggest = <Button icon={Plus} label="Suggest a posting" href="/postings/suggest" needsNetwork />;
  const empty = (
    <EmptyState
      icon={Lightbulb}
      title="Know of an opening?"
      message="Suggest it, and staff will check it before anyone else sees it."
      action={suggest}
    />
  );
  return (
    <QueryView query={suggestions} empty={empty}>
      {(postings) => (
        <>
          <Row>{suggest}</Row>
          <Section title="Your suggestions">
            {postings.map((posting) => (
              <PostingRow key={posting.id} posting={posting} />
            ))}
          </Section>
        </>
      )}
    </QueryView>
  );
}
