export { enrollApproved, type Placements, previewEnrollApproved } from './enroll-approved';
export { joinLines } from './join-lines';
export { closeEnrollment, reinstate, withdrawIneligible } from './leaving';
export { lockPerson, lockProgramsOf } from './lock';
export { offerSeats, reviewLinesOf } from './promotion';
export { findSeatHolders } from './store';
