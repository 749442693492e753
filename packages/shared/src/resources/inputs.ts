import Joi from 'joi';
import * as field from '../input/fields';
import type { Role } from '../people/roles';
import { type FileType, fileTypes, toTopic } from './names';

/** Where a document lives: at a link, or in a file from `POST /uploads`. */
export interface Source {
  url?: string | null;
  fileKey?: string | null;
}

export const sourceFields = {
  url: field.clearable(field.link('Link')),
  fileKey: field.clearable(field.id('PDF')),
};

export const uploadQuery = Joi.object<{ fileName?: string }>({ fileName: field.line('File name') });

export interface ResourceInput extends Source {
  title: string;
  fileType?: FileType;
  topic?: string;
  roles: Role[];
  sessionId?: string | null;
}

export type ResourceChanges = Partial<ResourceInput> & { version?: number };

const fields = {
  title: field.line('Title'),
  ...sourceFields,
  fileType: field.choice('Type', fileTypes),
  topic: field.line('Topic', 64).custom(toTopic),
  roles: field.roleList('Who can see it'),
  sessionId: field.clearable(field.id('Session')),
} satisfies field.FieldsOf<ResourceInput>;

export const resourceInput = Joi.object<ResourceInput>(fields).fork(['title', 'roles'], (key) =>
  key.required(),
);

export const resourceChanges = Joi.object<ResourceChanges>({ ...fields, version: field.version });
