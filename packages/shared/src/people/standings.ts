export const standings = ['verified', 'unverified', 'suspended'] as const;
export type Standing = (typeof standings)[number];

export const standingNames: Record<Standing, string> = {
  verified: 'Verified',
  unverified: 'Not verified',
  suspended: 'Suspended',
};

export function standingOf({ verified, suspended }: { verified: boolean; suspended: boolean }): Standing {
  if (suspended) return 'suspended';
  return verified ? 'verified' : 'unverified';
}
