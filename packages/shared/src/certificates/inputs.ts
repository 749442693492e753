import Joi from 'joi';
import * as field from '../input/fields';
import { personName } from '../profile/inputs';

/** Whatever is left out is not shown. */
export interface SharingInput {
  showFullName?: boolean;
  showSchool?: boolean;
  showAttendance?: boolean;
}

export const sharingInput = Joi.object<SharingInput>({
  showFullName: field.flag('Show my full name'),
  showSchool: field.flag('Show my school'),
  showAttendance: field.flag('Show my attendance'),
});

export const acceptedNameInput = Joi.object<{ name: string }>({ name: personName.required() });
