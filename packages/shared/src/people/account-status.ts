export const accountStatuses = ['verified', 'unverified', 'suspended'] as const;
export type AccountStatus = (typeof accountStatuses)[number];

export const accountStatusNames: Record<AccountStatus, string> = {
  verified: 'Verified',
  unverified: 'Not verified',
  suspended: 'Suspended',
};

export function accountStatusOf({
  verified,
  suspended,
}: {
  verified: boolean;
  suspended: boolean;
}): AccountStatus {
  if (suspended) return 'suspended';
  return verified ? 'verified' : 'unverified';
}
