import type { MarkedToken, Tokens } from 'marked';
import { narrowTokens, stripInlineMarkdown } from './inlineMarkdown';
import { flatMapMarkdownBlocks } from './markdownBlocks';
import { groupOutline, hasLineOfKind, parseOutlineLine, type OutlineLine } from './outline';
import { createStepReporter, flatMapInBatches, type ReportProgress } from './progress';
import type { ListDraft } from './types';

/** YAML or TOML. The key on its first line distinguishes it from text between two rules. */
const FRONT_MATTER = /^\s*(---|\+\+\+)[ \t]*\n+\w[\w -]*[:=][^]*?\n\1[ \t]*(?:\n|$)/;
const HTML_COMMENT = /<!--[^]*?(?:-->|$)/g;
/** Obsidian's other task states, such as `[/]` for in progress. */
const CUSTOM_CHECKBOX = /^\[([^\]\d])\](?:\s+|$)/;
const CANCELLED_STATE = '-';

const parseLines = (text: string): OutlineLine[] => text.split('\n').map(parseOutlineLine);

const excludeUnlessCheckbox = (line: OutlineLine): OutlineLine =>
  line.kind === 'checkbox' ? line : { ...line, kind: 'other' };

const parseFirstItemLine = (text: string): OutlineLine => {
  const line = parseOutlineLine(text);
  if (line.kind === 'checkbox') {
    return line;
  }
  const [checkbox, state] = CUSTOM_CHECKBOX.exec(text) ?? [];
  return checkbox
    ? { kind: 'checkbox', text: text.slice(checkbox.length), done: state === CANCELLED_STATE }
    : { kind: 'bullet', text, done: false };
};

const flattenListItem = (item: Tokens.ListItem): OutlineLine[] => {
  const blocks = narrowTokens(item.tokens);
  const [first, ...nestedBlocks] = blocks;
  // An empty nested bullet is lexed as an underline, which makes the item's text a heading.
  if (first?.type !== 'text' && first?.type !== 'paragraph' && first?.type !== 'heading') {
    return blocks.flatMap(flattenBlock);
  }
  const [firstText = '', ...laterTexts] = first.text.split('\n');
  let currentLine = parseFirstItemLine(firstText);
  const lines = [currentLine];
  for (const line of laterTexts.map(parseOutlineLine)) {
    if (line.kind === 'text') {
      currentLine.text += ` ${line.text}`;
    } else {
      currentLine = line;
      lines.push(line);
    }
  }
  return lines.concat(nestedBlocks.flatMap(flattenBlock));
};

const flattenHeading = ({ depth, text }: Tokens.Heading): OutlineLine[] => {
  const lines = parseLines(text).map(excludeUnlessCheckbox);
  // An underlined heading includes the whole paragraph above the underline.
  const title = text.slice(text.lastIndexOf('\n') + 1);
  return depth === 1 ? [...lines.slice(0, -1), { kind: 'title', text: title, done: false }] : lines;
};

const flattenBlock = (token: MarkedToken): OutlineLine[] => {
  switch (token.type) {
    case 'heading':
      return flattenHeading(token);
    case 'list':
      return token.items.flatMap(flattenListItem);
    case 'blockquote':
      return narrowTokens(token.tokens).flatMap(flattenBlock);
    case 'paragraph':
    case 'text':
      return parseLines(token.text);
    case 'html':
      return parseLines(token.text.replace(HTML_COMMENT, '')).map(excludeUnlessCheckbox);
    case 'code':
      return parseLines(token.text).map(line => ({ ...line, kind: 'other' }));
    default:
      return [];
  }
};

/** The items are the checkboxes; without any, the list items; without either, the text lines. */
export const parseMarkdown = async (
  markdown: string,
  reportProgress: ReportProgress,
): Promise<ListDraft[]> => {
  const { results: sourceLines, links } = await flatMapMarkdownBlocks(
    markdown.replace(FRONT_MATTER, ''),
    flattenBlock,
    createStepReporter(reportProgress, 0, 2),
  );
  const lines = await flatMapInBatches(
    sourceLines,
    line => [{ ...line, text: stripInlineMarkdown(line.text, links) }],
    createStepReporter(reportProgress, 1, 2),
  );
  const markedKind = (['checkbox', 'bullet'] as const).find(kind => hasLineOfKind(lines, kind));
  return groupOutline(lines, [markedKind ?? 'text']);
};
