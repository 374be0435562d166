import { attempt, isPlainObject } from 'es-toolkit';
import { parseListLine } from '../../../contract/listLine';
import { getKindFromName, getTitleFromName, type FileKind } from './fileNames';
import { isBackup, parseBackup } from './parseBackup';
import { isKeepNote, parseKeepNote } from './parseKeepNote';
import { parseMarkdown } from './parseMarkdown';
import { parsePlainText } from './parsePlainText';
import { parseTextExport } from './parseTextExport';
import { findTodoistHeader, parseTodoistCsv } from './parseTodoistCsv';
import type { ReportProgress } from './progress';
import type { ParseResult, SkipReason } from './types';

export const MAX_FILE_SIZE_MB = 50;
const BYTES_PER_MB = 1024 * 1024;

const NON_ASCII_SPACE = /(?! )\p{Zs}/gu;
const JSON_START = /^\s*(?:\[\s*)?\{\s*"/;
const OTHER_DOCUMENT_START = /^\s*(?:<!doctype|<html|<\?xml|<svg|\{\\rtf|%PDF-|BEGIN:V)/i;
/** A leading heading or front matter, or a code fence on any line. */
const MARKDOWN_SYNTAX = /^\s*(?:#{1,6} |---[ \t]*\n|\S.*\n===)|(?:^|\n)```/;

/** Returns why a file is refused without being read, or null if it is to be read. */
export const checkFile = (fileName: string, sizeBytes: number): SkipReason | null => {
  if (getKindFromName(fileName) === 'compressed') {
    return 'compressed';
  }
  return sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB ? 'tooLarge' : null;
};

/** Returns the result for a file whose bytes are not UTF-8 text. */
export const rejectBinaryFile = (fileName: string): ParseResult => ({
  kind: 'skipped',
  reason: getKindFromName(fileName) === 'unknown' ? 'unknownKind' : 'notUtf8',
});

const parseJson = async (text: string, reportProgress: ReportProgress): Promise<ParseResult> => {
  const [error, json] = attempt((): unknown => JSON.parse(text));
  if (isPlainObject(json) && isBackup(json)) {
    return parseBackup(json, reportProgress);
  }
  if (isPlainObject(json) && isKeepNote(json)) {
    return parseKeepNote(json, reportProgress);
  }
  return { kind: 'skipped', reason: error ? 'invalidJson' : 'unknownKind' };
};

const hasCheckboxes = (text: string): boolean =>
  text.split('\n').some(line => parseListLine(line).hasCheckbox);

const parseDocument = async (
  content: string,
  namedKind: FileKind,
  reportProgress: ReportProgress,
): Promise<ParseResult> => {
  // Text copied from a web page can have no-break spaces inside its bullets and checkboxes.
  const text = content.replace(NON_ASCII_SPACE, ' ');
  if (OTHER_DOCUMENT_START.test(text) || (namedKind === 'unknown' && !hasCheckboxes(text))) {
    return { kind: 'skipped', reason: 'unknownKind' };
  }
  const parseText =
    namedKind === 'markdown' || MARKDOWN_SYNTAX.test(text) ? parseMarkdown : parsePlainText;
  return { kind: 'drafts', drafts: await parseText(text, reportProgress) };
};

const parseByKind = async (
  fileName: string,
  text: string,
  reportProgress: ReportProgress,
): Promise<ParseResult> => {
  const namedKind = getKindFromName(fileName);
  // This comes first, because an exported title can resemble the start of any other kind.
  const exportedDrafts = parseTextExport(text);
  if (exportedDrafts) {
    return { kind: 'drafts', drafts: exportedDrafts };
  }
  if (namedKind === 'json' || JSON_START.test(text)) {
    return parseJson(text, reportProgress);
  }
  const todoistHeader = findTodoistHeader(text);
  if (todoistHeader) {
    return parseTodoistCsv(text, todoistHeader, reportProgress);
  }
  if (namedKind === 'csv') {
    return { kind: 'skipped', reason: 'missingColumns' };
  }
  return parseDocument(text, namedKind, reportProgress);
};

/** Recognises the kind of a file from its content and name, and reads it. */
export const parseFile = async (
  fileName: string,
  content: string,
  reportProgress: ReportProgress,
): Promise<ParseResult> => {
  // UTF-16 without a byte-order mark can decode as UTF-8, with a NUL beside each ASCII character.
  if (content.includes('\0')) {
    return rejectBinaryFile(fileName);
  }
  const text = content.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const result = await parseByKind(fileName, text, reportProgress);
  if (result.kind !== 'drafts') {
    return result;
  }
  const drafts = result.drafts.map(draft => ({
    ...draft,
    title: draft.title.trim() || getTitleFromName(fileName),
  }));
  return drafts.length > 0 ? { kind: 'drafts', drafts } : { kind: 'skipped', reason: 'noItems' };
};
