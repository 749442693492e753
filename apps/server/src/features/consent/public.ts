export { copyConsentRequirements } from './copy-requirement';
export { joinConsentRequirements } from './join-requirements';
export { findUnsignedConsents } from './own-consents';
