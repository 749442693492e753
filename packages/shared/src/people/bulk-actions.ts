export const bulkActions = ['verify', 'graduate', 'suspend', 'restore', 'delete'] as const;
export type BulkAction = (typeof bulkActions)[number];
