export { enrollApproved, type Placements, previewEnrollApproved } from './enroll-approved';
export { closeEnrollment, releaseSeats } from './release-seats';
export { promote } from './seats';
