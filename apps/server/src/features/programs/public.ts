export { archiveCohort, readCohort } from './cohorts';
export { lockPrograms } from './lock';
export { addMembers, removeMember, selectMembers, toMember } from './members';
export { movePrograms } from './move-programs';
export { archiveProgram, checkDates, createProgram, editProgram } from './service';
export { findProgram, type ProgramRow, readLiveProgram, readSeating, selectPrograms } from './store';
