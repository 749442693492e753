export const samplePosting = {
  title: 'Summer teller',
  employer: 'Harborline Bank',
  location: 'Albany',
  type: 'internship',
  applyUrl: 'https://example.org/apply',
} as const;
