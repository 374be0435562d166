import { Lexer, type Links, type MarkedToken } from 'marked';
import { narrowTokens } from './inlineMarkdown';
import type { ReportProgress } from './progress';

const MIN_CHUNK_LENGTH = 4096;

/** Returns the offset of the first unindented block, list item or checkbox after `minOffset`. */
const findChunkEnd = (markdown: string, minOffset: number): number => {
  const boundary = /\n\n(?=\S)|\n(?=[-*+] |\d{1,9}[.)] |\[[ xX]\] |#{1,6} )/g;
  boundary.lastIndex = minOffset;
  return boundary.test(markdown) ? boundary.lastIndex : markdown.length;
};

/**
 * Applies `transform` to each block of `markdown`, and collects its link definitions. The lexer
 * slices its input after each token and Hermes copies each slice, so the input is lexed in chunks.
 */
export const flatMapMarkdownBlocks = async <Result>(
  markdown: string,
  transform: (block: MarkedToken) => Result[],
  reportProgress: ReportProgress,
) => {
  const chunkResults: Result[][] = [];
  const links: Links = Object.create(null);
  let openBlock = '';
  let offset = 0;
  while (offset < markdown.length) {
    const end = findChunkEnd(markdown, offset + Math.max(MIN_CHUNK_LENGTH, openBlock.length));
    // Without GFM, a checkbox stays in the item's text, where `parseListLine` reads all its forms.
    const lexer = new Lexer({ gfm: false });
    const chunk = openBlock + markdown.slice(offset, end);
    const tokens = narrowTokens(lexer.blockTokens(chunk)).filter(token => token.type !== 'space');
    // A code fence or an HTML comment can continue past the boundary, so it is lexed again.
    const last = tokens.at(-1);
    const isOpen = end < markdown.length && (last?.type === 'code' || last?.type === 'html');
    openBlock = isOpen ? chunk.slice(chunk.lastIndexOf(last.raw.trimEnd())) : '';
    chunkResults.push((isOpen ? tokens.slice(0, -1) : tokens).flatMap(transform));
    Object.assign(links, lexer.tokens.links);
    offset = end;
    await reportProgress(offset / markdown.length);
  }
  return { results: chunkResults.flat(), links };
};
