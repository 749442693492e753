export const limits = {
  jsonBytes: 1024 * 1024,
  /** Fields and list items in one request, at any depth. */
  jsonValues: 2000,
  jsonDepth: 20,
  uploadBytes: 50 * 1024 * 1024,
  importRows: 30_000,
  defaultPageSize: 50,
  largestPageSize: 200,
  /** Records in one bulk action. */
  bulkItems: 200,
  shortText: 200,
  longText: 5000,
  link: 2000,
} as const;
