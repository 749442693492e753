import type { NotificationKind, TargetType } from '@finlit/shared/notifications/targets';

export interface NotificationsTable {
  id: string;
  userId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  targetType: TargetType;
  targetId: string;
  /** A person gets one row for each key. */
  uniqueKey: string | null;
  /** After this, a push or an email would come too late to help. */
  expiresAt: number | null;
  /** Null until the row has been handed on for push or email. */
  dispatchedAt: number | null;
  readAt: number | null;
  sentAt: number;
}

export interface NotificationTables {
  notifications: NotificationsTable;
}
