import { Lexer, type MarkedToken, type Token } from 'marked';
import { siteOf } from '../resources/links';

/** A run of text. Nothing in it is markup, so whatever draws it cannot be made to run or load anything. */
export interface Span {
  text: string;
  bold?: true;
  italic?: true;
  struck?: true;
  code?: true;
  /** Always http(s). */
  href?: string;
}

export type Block =
  | { kind: 'paragraph'; spans: Span[] }
  | { kind: 'heading'; minor: boolean; spans: Span[] }
  | { kind: 'list'; start: number | null; items: Block[][] }
  | { kind: 'quote'; blocks: Block[] }
  | { kind: 'table'; header: Span[][]; rows: Span[][][] }
  | { kind: 'code'; text: string }
  | { kind: 'rule' }
  | { kind: 'tool'; id: string };

/** The line that places a money tool in a lesson. */
export function toolMarker(id: string): string {
  return `{{tool:${id}}}`;
}

function toSpans(tokens: Token[], marks: Omit<Span, 'text'> = {}): Span[] {
  return (tokens as MarkedToken[]).flatMap((token): Span[] => {
    switch (token.type) {
      case 'strong':
        return toSpans(token.tokens, { ...marks, bold: true });
      case 'em':
        return toSpans(token.tokens, { ...marks, italic: true });
      case 'del':
        return toSpans(token.tokens, { ...marks, struck: true });
      case 'codespan':
        return [{ ...marks, text: token.text, code: true }];
      case 'br':
        return [{ text: '\n' }];
      case 'escape':
      case 'text':
        return [{ ...marks, text: token.text.replace(/\n/g, ' ') }];
      case 'link':
        return siteOf(token.href)
          ? toSpans(token.tokens, { ...marks, href: token.href })
          : [{ ...marks, text: token.raw }];
      // Loading a picture would tell another site who is reading, so it becomes a link.
      case 'image':
        return [
          siteOf(token.href)
            ? { ...marks, text: token.text || token.href, href: token.href }
            : { ...marks, text: token.raw },
        ];
      default:
        return [{ ...marks, text: token.raw }];
    }
  });
}

const asText = (text: string): Block => ({ kind: 'paragraph', spans: [{ text: text.trim() }] });

function toBlocks(tokens: Token[]): Block[] {
  return (tokens as MarkedToken[]).flatMap((token): Block | Block[] => {
    switch (token.type) {
      case 'space':
      case 'def':
        return [];
      case 'paragraph':
      case 'text': {
        const id = /^\{\{tool:([\w-]+)\}\}$/.exec(token.text.trim())?.[1];
        return id ? { kind: 'tool', id } : { kind: 'paragraph', spans: toSpans(token.tokens ?? [token]) };
      }
      case 'heading':
        return { kind: 'heading', minor: token.depth > 2, spans: toSpans(token.tokens) };
      case 'list':
        return {
          kind: 'list',
          start: token.ordered ? Number(token.start) : null,
          items: token.items.map((item) => toBlocks(item.tokens)),
        };
      case 'blockquote':
        return { kind: 'quote', blocks: toBlocks(token.tokens) };
      case 'table':
        return {
          kind: 'table',
          header: token.header.map((cell) => toSpans(cell.tokens)),
          rows: token.rows.map((row) => row.map((cell) => toSpans(cell.tokens))),
        };
      case 'code':
        return { kind: 'code', text: token.text };
      case 'hr':
        return { kind: 'rule' };
      default:
        return asText(token.raw);
    }
  });
}

// Each level is a nested view, and a phone runs out of stack long before the parser does.
const nestedTooDeep = /^(?:[ \t]*(?:>|[-*+][ \t]|\d+[.)][ \t])){12}/m;

/** Raw HTML, scripts and links that are not http(s) come out as the text that was typed. */
export function parseMarkdown(source: string): Block[] {
  if (nestedTooDeep.test(source)) return [asText(source)];
  try {
    return toBlocks(Lexer.lex(source, { gfm: true }));
  } catch {
    return [asText(source)];
  }
}
