import { unescape } from 'es-toolkit';
import { Lexer, type Links, type MarkedToken, type Token } from 'marked';
import { collapseWhitespace } from '../../../contract/text';

/** Inline lexing is superlinear, and text this long is truncated afterwards in any case. */
const MAX_LEXED_LENGTH = 5000;

const MARKUP_CHARACTER = /[*_~`[<&\\]/;
/** Obsidian's `[[page]]` and `[[page|alias]]`. */
const WIKI_LINK = /!?\[\[(?:[^[\]|]*\|)?([^[\]]+)\]\]/g;
/** Any other text in angle brackets, such as "<name>", is the user's own and is kept. */
const FORMATTING_TAG =
  /^<(?:!--|\/?(?:a|b|code|del|em|font|i|img|ins|kbd|mark|s|small|span|strong|sub|sup|u)[\s/>])/i;
const LINE_BREAK_TAG = /^<br[\s/>]/i;

const getTokenText = (token: MarkedToken): string => {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
    case 'link':
    case 'image':
      return joinTokenTexts(token.tokens);
    case 'codespan':
    case 'escape':
      return token.text;
    case 'text':
      return unescape(token.text.replaceAll('&nbsp;', ' '));
    case 'html':
      if (LINE_BREAK_TAG.test(token.raw)) {
        return ' ';
      }
      return FORMATTING_TAG.test(token.raw) ? '' : token.raw;
    default:
      return token.raw;
  }
};

/** Without extensions, the lexer emits only its built-in token types. */
export const narrowTokens = (tokens: Token[]) => tokens as MarkedToken[];

const joinTokenTexts = (tokens: Token[]): string => narrowTokens(tokens).map(getTokenText).join('');

/** Returns the text that `markdown` displays, on one line. `links` resolves reference links. */
export const stripInlineMarkdown = (markdown: string, links?: Links): string => {
  if (markdown.length > MAX_LEXED_LENGTH || !MARKUP_CHARACTER.test(markdown)) {
    return collapseWhitespace(markdown);
  }
  const lexer = new Lexer({ gfm: true });
  if (links) {
    lexer.tokens.links = links;
  }
  const text = joinTokenTexts(lexer.inlineTokens(markdown.replace(WIKI_LINK, '$1')));
  // Markup that displays no text, such as an image without a description, is kept as written.
  return collapseWhitespace(text) || collapseWhitespace(markdown);
};
