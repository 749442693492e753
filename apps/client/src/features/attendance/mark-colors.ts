import type { MarkStatus } from '@finlit/shared/attendance/rules';
import type { Status } from '#/ui/theme';

export const markColors: Record<MarkStatus, Status> = {
  present: 'success',
  absent: 'danger',
  excused: 'warning',
};
