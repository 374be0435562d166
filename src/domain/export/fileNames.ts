import { formatISO } from 'date-fns/formatISO';
import sanitizeFileName from 'sanitize-filename';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { collapseWhitespace } from '../../../contract/text';

const FALLBACK_BASE_NAME = 'Listwren list';

/** At up to 3 UTF-8 bytes each, this leaves room for an extension in a 255-byte file name. */
const MAX_BASE_NAME_CODE_UNITS = 80;

/** Bidirectional overrides can disguise the extension, and a file URL cannot hold a lone surrogate. */
const UNSAFE_CHARACTERS = /[\u202A-\u202E\u2066-\u2069\p{Cs}]/gu;

const truncateBaseName = (name: string): string => {
  for (const { index, segment } of graphemeSegments(name)) {
    if (index + segment.length > MAX_BASE_NAME_CODE_UNITS) {
      return name.slice(0, index);
    }
  }
  return name;
};

/** Returns a file name, without its extension, that is valid and not hidden on any file system. */
export const getListBaseName = (title: string): string => {
  const spacedName = sanitizeFileName(title.replace(UNSAFE_CHARACTERS, ''), { replacement: ' ' });
  const visibleName = collapseWhitespace(spacedName).replace(/^[. ]+/, '');
  // Trimming and truncating can expose a reserved name or a trailing dot.
  return sanitizeFileName(truncateBaseName(visibleName)) || FALLBACK_BASE_NAME;
};

export const getLibraryBaseName = (now: number): string =>
  `Listwren ${formatISO(now, { representation: 'date' })}`;
