import { makeWorksheet } from '../demo/worksheet';
import type { Client } from './client';

export const samplePdf = await makeWorksheet('Budget sheet', ['What do I take home?']);

export async function uploadPdf(staff: Client): Promise<string> {
  return (await staff.call('POST /uploads', { file: samplePdf })).fileKey;
}
