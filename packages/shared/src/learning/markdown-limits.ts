// A few thousand characters of markup can take seconds to parse, or become more views than a phone can lay out.
import { Lexer, type Token } from 'marked';
import { formatCount } from '../text/counts';

const most = {
  columns: 30,
  depth: 12,
  /** A 30-year loan's table, month by month, has about 1,800. */
  pieces: 3000,
  marksInParagraph: 1000,
};

/** Its message finishes a sentence that starts with the field's name. */
export class MarkdownExcess extends Error {}

export function refusePieces(count: number): void {
  if (count > most.pieces)
    throw new MarkdownExcess(
      `can have at most ${formatCount(most.pieces)} paragraphs, list items, table cells and styled phrases.`,
    );
}

/** Goes by the line of dashes under a table's header. */
function refuseWideTables(source: string): void {
  for (const line of source.split(/[\r\n]/))
    if (!/[^\s>|:-]/.test(line) && line.split('|').filter((cell) => cell.includes('-')).length > most.columns)
      throw new MarkdownExcess(`can have at most ${most.columns} columns in a table.`);
}

/** Stops as soon as a limit is passed, and so before the work that lies beyond it. */
class GuardedLexer extends Lexer {
  private depth = 0;
  private pieces = 0;

  override blockTokens(source: string, tokens?: Token[], lastParagraphClipped?: boolean): never {
    return this.within(() => super.blockTokens(source, tokens, lastParagraphClipped)) as never;
  }

  override inline(source: string, tokens?: Token[]): Token[] {
    // A list item's later lines are queued one by one and then joined, so this count runs high.
    refusePieces(++this.pieces / 2);
    return super.inline(source, tokens);
  }

  override inlineTokens(source: string, tokens?: Token[]): Token[] {
    if ((source.match(/\*+|_+|~+|[[<]/g)?.length ?? 0) > most.marksInParagraph)
      throw new MarkdownExcess(
        `can have at most ${formatCount(most.marksInParagraph)} marks such as * and [ in one paragraph.`,
      );
    return this.within(() => super.inlineTokens(source, tokens));
  }

  private within<Result>(lex: () => Result): Result {
    if (this.depth++ > most.depth)
      throw new MarkdownExcess(`can nest lists, quotes and styles at most ${most.depth} deep.`);
    const result = lex();
    this.depth--;
    return result;
  }
}

export function lexWithinLimits(source: string): Token[] {
  refuseWideTables(source);
  return new GuardedLexer({ gfm: true }).lex(source);
}
