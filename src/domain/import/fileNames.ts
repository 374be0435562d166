import { collapseWhitespace } from '../../../contract/text';

const KIND_PATTERNS = [
  { kind: 'json', pattern: /\.json$/i },
  { kind: 'csv', pattern: /\.[ct]sv$/i },
  { kind: 'markdown', pattern: /\.(?:md|markdown|mdown|mkd)$/i },
  { kind: 'text', pattern: /\.te?xt$/i },
  { kind: 'compressed', pattern: /\.(?:zip|tgz|gz)$/i },
] as const;

export type FileKind = (typeof KIND_PATTERNS)[number]['kind'] | 'unknown';

const EXTENSION = /\.[a-z][a-z\d]{0,7}$/i;
/** The page id that Notion, and the project id that Todoist, append to an exported file's name. */
const ID_SUFFIX = / (?:[\da-f]{32}|\[(?:\d{7,}|\d[\dA-Za-z]{15})\])$/;

/** Returns the kind that the extension indicates. A name without an extension indicates text. */
export const getKindFromName = (fileName: string): FileKind =>
  KIND_PATTERNS.find(({ pattern }) => pattern.test(fileName))?.kind ??
  (EXTENSION.test(fileName) ? 'unknown' : 'text');

/** Returns the title for an untitled list. It is empty if the name is only an extension. */
export const getTitleFromName = (fileName: string): string =>
  collapseWhitespace(fileName.normalize('NFC').replace(EXTENSION, '').replace(ID_SUFFIX, ''));
