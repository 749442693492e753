export { archiveCohort, readCohort } from './cohorts';
export { lockPrograms, readSeatsToOffer, saveSeatsToOffer } from './lock';
export { selectCohortPeople, toMember } from './members';
export { movePrograms } from './move-programs';
export { archiveProgram, checkDates, createProgram, editProgram } from './service';
export {
  findProgram,
  matchesProgram,
  type ProgramRow,
  readLiveProgram,
  readSeating,
  selectPrograms,
} from './store';
