import { type Static, Type } from '@sinclair/typebox';
import { OneOf, Text } from '../api/endpoint';
import { codeMailings } from '../mail/states';

/** The answer to a request for a code, at sign-in or at a change of email. `detail` puts `mailing` in words. */
export const CodeSent = Type.Object({ mailing: OneOf(codeMailings), detail: Text });
export type CodeSent = Static<typeof CodeSent>;
