import type { Lesson } from '@finlit/shared/learning/contract';
import type { Resource } from '@finlit/shared/resources/contract';

/** A resource or a lesson that is a PDF, a page or a video. */
export interface Material {
  owner: 'resources' | 'lessons';
  id: string;
  title: string;
  url: string;
  fileKey: string | null;
  isPdf: boolean;
}

export function lessonMaterial(lesson: Lesson): Material {
  return { ...lesson, owner: 'lessons', isPdf: lesson.kind === 'pdf' };
}

export function resourceMaterial(resource: Resource): Material {
  return { ...resource, owner: 'resources', isPdf: resource.fileType === 'pdf' };
}

/** Whether it is shown inside the app, and so wants a screen's whole height. */
export function isEmbedded({ fileKey }: Pick<Material, 'fileKey'>): boolean {
  return fileKey !== null || process.env.EXPO_OS !== 'web';
}
