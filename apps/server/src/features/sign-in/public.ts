export { forgetClerkPerson, retireClerkId, saveMirror } from './clerk-records';
export { redeemCode, sendCode } from './codes';
export { hasStaff, printSetupLink } from './first-staff';
export { moveSignIn } from './move-sign-in';
export { forgetAddress, forgetCaller, startSignIn } from './service';
