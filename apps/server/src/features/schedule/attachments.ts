import { toHttpRequest } from '@finlit/shared/api/request';
import type { ScheduleItem } from '@finlit/shared/schedule/contract';
import { isOpenTo } from '../../belonging/resources';
import { selectTeachers } from '../../belonging/teaching';
import type { Database } from '../../db/tables';
import type { Viewer } from '../../db/viewers';

function byId(items: readonly ScheduleItem[]): Map<string | null, ScheduleItem> {
  return new Map(items.map((item) => [item.id, item]));
}

export async function attachVolunteers(db: Database, items: readonly ScheduleItem[]): Promise<void> {
  if (items.length === 0) return;
  const owners = byId(items);
  const teachers = await selectTeachers(db)
    .select(['sessionId', 'userId', 'name'])
    .where('sessionId', 'in', [...owners.keys()])
    .execute();
  for (const { sessionId, userId, name } of teachers) {
    const item = owners.get(sessionId);
    item?.volunteerIds.push(userId);
    item?.volunteerNames.push(name);
  }
}

export async function attachResources(
  db: Database,
  items: readonly ScheduleItem[],
  viewer: Viewer,
): Promise<void> {
  if (items.length === 0) return;
  const owners = byId(items);
  const resources = await db
    .selectFrom('resources')
    .select(['sessionId', 'id', 'title', 'url', 'fileKey', 'fileType', 'topic'])
    .where('sessionId', 'in', [...owners.keys()])
    .where(isOpenTo(viewer))
    .orderBy('sessionId')
    .orderBy('createdAt')
    .execute();
  for (const row of resources) {
    const { id, title, fileKey, fileType, topic } = row;
    const url = row.url ?? toHttpRequest('GET /resources/:id/file', { params: { id } }).path;
    owners.get(row.sessionId)?.resources.push({ id, title, url, fileKey, fileType, topic });
  }
}
