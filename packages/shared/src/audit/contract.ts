import { type Static, Type } from '@sinclair/typebox';
import { type Endpoints, Id, Instant, Nullable, OneOf, Page, Text } from '../api/endpoint';
import * as field from '../input/fields';

export const AuditEntry = Type.Object({
  id: Id,
  action: Text,
  detail: Nullable(Text),
  actorId: Id,
  /** Null once the account is deleted. */
  actorName: Nullable(Text),
  /** Null where the action has no one record, or the record is gone. */
  target: Nullable(
    Type.Object({
      kind: OneOf(['person', 'school', 'program', 'cohort', 'session', 'resource', 'posting']),
      id: Id,
      name: Text,
    }),
  ),
  createdAt: Instant,
});
export type AuditEntry = Static<typeof AuditEntry>;

export interface AuditFilters {
  search?: string;
  actorId?: string;
  targetId?: string;
}

export const auditContract = {
  'GET /audit': {
    summary: 'List what staff have done',
    query: field.pageQuery<AuditFilters>({
      search: field.search,
      actorId: field.id('Staff member'),
      targetId: field.id('Record'),
    }),
    response: Page(AuditEntry),
  },
} as const satisfies Endpoints;
