import { exportsOf } from '../features/exports/public';
import type { Feature } from '../features/feature';
import { features } from '../features/list';
import { accountFlows } from './account';
import { clerkFlows } from './clerk';
import { peopleFlows } from './people';
import { programsFlows } from './programs';

/** Routes and jobs whose changes span several features. */
export const flows: Feature[] = [
  accountFlows,
  clerkFlows,
  peopleFlows,
  programsFlows,
  exportsOf([...features, peopleFlows, programsFlows]),
];
