export { copyConsentRequirements } from './copy-requirement';
export { lacksEventConsent, lacksProgramConsent } from './gates';
export { findUnsignedConsents } from './own-consents';
