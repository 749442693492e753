import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '#/api/me';
import { Segments } from '#/ui/chips';
import { Screen } from '#/ui/screen';
import { MyList } from './my-list';
import { MySuggestions } from './my-suggestions';
import { Openings } from './openings';

const openings = { value: 'openings', label: 'Openings', Content: Openings };
const myList = { value: 'saved', label: 'My list', Content: MyList };
const suggestions = { value: 'suggestions', label: 'Suggestions', Content: MySuggestions };

export function CareersScreen(): ReactNode {
  const { role } = useMe();
  const { view } = useLocalSearchParams<{ view?: string }>();
  const views =
    role === 'alumna' || role === 'volunteer' ? [openings, myList, suggestions] : [openings, myList];
  const { value, Content } = views.find((one) => one.value === view) ?? openings;
  return (
    <Screen title="Careers">
      <Segments
        label="Careers"
        options={views}
        value={value}
        onChange={(next) => router.setParams({ view: next })}
      />
      <Content />
    </Screen>
  );
}
