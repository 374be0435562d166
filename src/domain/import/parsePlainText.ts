import { collapseWhitespace } from '../../../contract/text';
import { stripInlineMarkdown } from './inlineMarkdown';
import { groupOutline, hasLineOfKind, parseOutlineLine, type OutlineLine } from './outline';
import { flatMapInBatches, type ReportProgress } from './progress';
import type { ListDraft } from './types';

const MARKDOWN_TASK_OR_LINK = /^\s*[-*+] \[[ xX]\]|\]\(\w+:/;
const BLANK_OR_SEPARATOR = /^[\s\-=_*]*$/;

const parseLine = (sourceLine: string): OutlineLine[] => {
  if (BLANK_OR_SEPARATOR.test(sourceLine)) {
    return [];
  }
  const line = parseOutlineLine(sourceLine);
  const cleanText = MARKDOWN_TASK_OR_LINK.test(sourceLine)
    ? stripInlineMarkdown
    : collapseWhitespace;
  return [{ ...line, text: cleanText(line.text) }];
};

/**
 * The items are the checkbox lines; without any, all lines. An unmarked first line is the title if
 * the file has checkboxes, or if every other line has a bullet.
 */
export const parsePlainText = async (
  text: string,
  reportProgress: ReportProgress,
): Promise<ListDraft[]> => {
  const lines = await flatMapInBatches(text.split('\n'), parseLine, reportProgress);
  const [firstLine] = lines;
  const laterLines = lines.slice(1);
  const hasCheckboxes = hasLineOfKind(lines, 'checkbox');
  const isBulleted = hasLineOfKind(laterLines, 'bullet') && !hasLineOfKind(laterLines, 'text');
  const hasTitle = firstLine?.kind === 'text' && (hasCheckboxes || isBulleted);
  return groupOutline(
    hasTitle ? [{ ...firstLine, kind: 'title' }, ...laterLines] : lines,
    hasCheckboxes ? ['checkbox'] : ['bullet', 'text'],
  );
};
