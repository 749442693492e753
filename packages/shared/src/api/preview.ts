import { type Static, Type } from '@sinclair/typebox';
import { Count, Flag, Text } from './endpoint';

/** What a change would do besides what was asked for. It is the answer to `?preview=true`. */
export const Preview = Type.Object({
  consequences: Type.Array(
    Type.Object({
      /** A stable name, such as `loses-seat`. */
      code: Text,
      text: Text,
      /** It may well be a mistake, or cannot be undone. */
      isWarning: Flag,
      count: Count,
      /** The first few people or dates that it concerns. */
      examples: Type.Array(Text),
    }),
  ),
  /** How many people would get a notification. */
  peopleTold: Count,
});
export type Preview = Static<typeof Preview>;
