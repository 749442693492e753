import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useRead } from '#/api/hooks';
import { Button } from '#/ui/button';
import { Notice } from '#/ui/status';

/** The surveys that wait for her. Most days it shows nothing. */
export function OpenSurveys(): ReactNode {
  const { data } = useRead('GET /me/surveys');
  return data?.items.map(({ id, title, audience }) => (
    <Notice
      key={id}
      icon={ClipboardList}
      title={title}
      action={
        <Button
          kind="secondary"
          compact
          label="Take the survey"
          fullLabel={`Take the survey: ${title}`}
          href={`/surveys/${id}`}
        />
      }
    >
      {audience === 'alumnae'
        ? 'Tell us where you are now. It takes a minute.'
        : 'A few quick questions, with no grade.'}
    </Notice>
  ));
}
