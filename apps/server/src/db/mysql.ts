import { second } from '@finlit/shared/time/units';
import { type Dialect, MysqlDialect } from 'kysely';
import { createPool } from 'mysql2';

export function createMysqlDialect(url: string): Dialect {
  const isLocal = ['127.0.0.1', 'localhost', '[::1]'].includes(new URL(url).hostname);
  const pool = createPool({
    uri: url,
    charset: 'utf8mb4',
    // SUM would otherwise come back as text.
    decimalNumbers: true,
    connectionLimit: 10,
    connectTimeout: 5 * second,
    ...(isLocal ? {} : { ssl: { rejectUnauthorized: true } }),
  });
  return new MysqlDialect({ pool });
}
