import Papa from 'papaparse';
import { foldText } from '../textIndex';
import { createDraft, createWarnings } from './drafts';
import { stripInlineMarkdown } from './inlineMarkdown';
import { flatMapInBatches, type ReportProgress } from './progress';
import type { ParseResult } from './types';

const DELIMITERS = [',', ';', '\t'];
/** How far into a file the header can start, in UTF-16 code units. */
const HEADER_SEARCH_LENGTH = 4096;
const DETAIL_COLUMNS = ['description', 'date', 'deadline'];
/** Todoist's mark for a task that has no checkbox. */
const UNCOMPLETABLE_PREFIX = /^\* /;

interface TodoistHeader {
  lineIndex: number;
  delimiter: string;
  columnNames: string[];
}

/** Reduces a column name or TYPE value, as typed in a spreadsheet, to its lower-case letters. */
const normalizeKeyword = (cell: string): string =>
  foldText(cell.normalize('NFKC')).replace(/\W/g, '');

/** Returns the first line that has a TYPE and a CONTENT column, or null if there is none. */
export const findTodoistHeader = (text: string): TodoistHeader | null => {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split('\n');
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS.filter(candidate => line.includes(candidate))) {
      const columnNames = Papa.parse<string[]>(line, { delimiter })
        .data.flat()
        .map(normalizeKeyword);
      if (columnNames.includes('type') && columnNames.includes('content')) {
        return { lineIndex, delimiter, columnNames };
      }
    }
  }
  return null;
};

/** Reads the `task` rows as one untitled list. Todoist exports no completed tasks. */
export const parseTodoistCsv = async (
  text: string,
  { lineIndex, delimiter, columnNames }: TodoistHeader,
  reportProgress: ReportProgress,
): Promise<ParseResult> => {
  const body = text
    .split('\n')
    .slice(lineIndex + 1)
    .join('\n');
  const { data: rows, errors } = Papa.parse<string[]>(body, { delimiter, newline: '\n' });
  // A value beyond the last column means that an unquoted delimiter has split a cell.
  const invalidRowIndex =
    errors[0]?.row ?? rows.findIndex(row => row.slice(columnNames.length).join('').trim() !== '');
  if (invalidRowIndex !== -1) {
    return { kind: 'skipped', reason: 'invalidCsv', rowNumber: lineIndex + invalidRowIndex + 2 };
  }

  let omittedRowCount = 0;
  let detailedTaskCount = 0;
  const parseRow = (row: string[]) => {
    const getCell = (columnName: string) => row[columnNames.indexOf(columnName)]?.trim() ?? '';
    const type = normalizeKeyword(getCell('type'));
    const content = getCell('content');
    if (type === 'meta' || row.join('').trim() === '') {
      return [];
    }
    if (type !== 'task' || content === '') {
      omittedRowCount += 1;
      return [];
    }
    detailedTaskCount += Number(DETAIL_COLUMNS.some(getCell));
    return [{ text: stripInlineMarkdown(content.replace(UNCOMPLETABLE_PREFIX, '')), done: false }];
  };

  const items = await flatMapInBatches(rows, parseRow, reportProgress);
  const warnings = [
    ...createWarnings('omittedLines', omittedRowCount),
    ...createWarnings('omittedDetails', detailedTaskCount),
  ];
  return { kind: 'drafts', drafts: items.length > 0 ? [createDraft({ items, warnings })] : [] };
};
