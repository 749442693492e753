import type { AttendanceRecord } from '@finlit/shared/attendance/contract';
import { requestFile } from '#/api/client';
import { saveFile } from '#/platform/save-file';

export async function downloadCertificate({ id, name }: AttendanceRecord): Promise<void> {
  const content = await requestFile('GET /certificates/:id', { params: { id } });
  await saveFile({ name: `Certificate - ${name}.pdf`, mediaType: 'application/pdf', content });
}
