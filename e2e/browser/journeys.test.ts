import { test } from 'vitest';
import { journeys } from '../journeys/list';
import { startStage } from './stage';

test.each(Object.entries(journeys))('%s', async (_, journey) => journey(await startStage()));
