import { overRecord } from '../belonging/reach';
import type { Feature } from '../features/feature';
import { withZoneChange } from '../features/schedule/public';
import { editSchool } from '../features/schools/public';
import { staff } from '../http/access';
import { route } from '../http/route';

/** A school's time zone is also that of its sessions. */
export const editSchoolFlow: Feature = {
  routes: [
    route('PATCH /schools/:id', {
      access: staff,
      reach: overRecord('school'),
      handle: (_, { params: { id }, body: { keepClockTimes, ...changes }, write }) =>
        write((work) =>
          withZoneChange(work, changes.timeZone ? [id] : [], { keepClockTimes }, () =>
            editSchool(work, id, changes),
          ),
        ),
    }),
  ],
};
