export { findLeftBehind, findSeatKeepers } from './attention';
export { stateLossOfCohort, tellOfClosedCohorts } from './cohort-news';
export { decideRegistrations, type EnrollmentPlan, enrollApproved, planEnrollment } from './enroll-approved';
export { joinLines } from './join-lines';
export { closeEnrollment, findHeldPlaces, reinstate, withdrawIneligible } from './leaving';
export { lockPerson, lockProgramsOf } from './lock';
export { refuseMoveToCrowdedMailbox } from './mailboxes';
export { offerSeats, reviewLinesOf } from './promotion';
export { findSeatHolders } from './store';
