export { copyConsentRequirements } from './copy-requirement';
export { findUnsignedConsents } from './own-consents';
