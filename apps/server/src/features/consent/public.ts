export { copyConsentRequirements } from './copy-requirement';
export { joinConsentRequirements } from './join-requirements';
export { findRefusedForms, findUnsignedConsents } from './own-consents';
