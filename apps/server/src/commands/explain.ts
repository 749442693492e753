import { SetupError } from '../config';
import { isDiskFull } from '../db/dialect';
import { FileStoreFault } from '../ports/files';

const advice: [code: RegExp, says: string][] = [
  [/^ER_(DB)?ACCESS_DENIED/, 'MySQL refused the user name or password. Check DATABASE_URL.'],
  [
    /^ER_(BAD|NO)_DB_ERROR/,
    'MySQL has no such database. Create it, or check the name at the end of DATABASE_URL.',
  ],
  [
    /^HANDSHAKE_|CERT/,
    "Can't make a trusted TLS connection to MySQL. Check the host in DATABASE_URL. For a private certificate authority, set NODE_EXTRA_CA_CERTS.",
  ],
  [
    /^(ECONN|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|PROTOCOL_)/,
    "Can't reach the database. Check that MySQL is running, and the host and port in DATABASE_URL.",
  ],
  [
    /^ER_(UNKNOWN_ERROR|TABLEACCESS_DENIED)/,
    'MySQL refused. On PlanetScale, migrate a branch, deploy it, and then run "finlit migrate --record" on production.',
  ],
  [/^SQLITE_BUSY/, 'Another program holds the database locked. Close it and try again.'],
  [/^SQLITE_(NOTADB|CORRUPT)/, 'The database in DATA_DIR is damaged. Restore a backup into an empty folder.'],
  [
    /^(SQLITE_(CANTOPEN|READONLY)|EACCES|EPERM|EROFS)/,
    'This user may not write there. Check who owns the folder.',
  ],
  [/^SQLITE_IOERR/, 'The disk refused a read or a write. Check that it has room, and is not failing.'],
  [/^(ENOENT|ENOTDIR|EISDIR|EEXIST)/, 'Check the name of the file or folder.'],
];

/** What an operator should do about a fault, or null where it is a fault in the program. */
export function explainFault(error: unknown): string | null {
  if (error instanceof SetupError) return error.message;
  if (isDiskFull(error)) return 'The disk is full.';
  if (error instanceof FileStoreFault)
    return `Can't use the file store. ${error.message}. Check the S3_ settings, or without them DATA_DIR.`;
  const { code = '', message } = error as NodeJS.ErrnoException;
  const says = advice.find(([pattern]) => pattern.test(code))?.[1];
  return says ? `${says} (${message || code})` : null;
}
