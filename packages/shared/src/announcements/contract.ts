import { type Static, Type } from '@sinclair/typebox';
import { Count, type Endpoints, Flag, Id, Instant, Page, Text } from '../api/endpoint';
import * as field from '../input/fields';
import { UnsentEmails } from '../mail/contract';
import { announcementInput, audienceInput } from './inputs';

const Announcement = Type.Object({ id: Id, title: Text, body: Text, createdAt: Instant });

/** As staff see it. */
export const SentAnnouncement = Type.Object({
  ...Announcement.properties,
  audienceLabel: Text,
  headCount: Count,
  reached: Count,
  finished: Flag,
  unsentEmails: UnsentEmails,
});
export type SentAnnouncement = Static<typeof SentAnnouncement>;

export const announcementsContract = {
  'GET /announcements': {
    summary: 'List announcements, newest first',
    query: field.pageQuery<{ search?: string }>({ search: field.search }),
    response: Page(SentAnnouncement),
  },
  'GET /announcements/:id': { summary: 'Read an announcement', response: Announcement },
  'POST /announcements/head-count': {
    summary: 'Count the people in an audience',
    body: audienceInput,
    response: Type.Object({ headCount: Count, audienceLabel: Text }),
  },
  'POST /announcements': {
    summary: 'Send an announcement',
    body: announcementInput,
    response: SentAnnouncement,
    creates: true,
  },
} as const satisfies Endpoints;
