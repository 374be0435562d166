import { sumBy } from 'es-toolkit';

/** A tick writes one item page and one list page, which together must stay under 32 KB. */
const MAX_PAGE_BYTES = 13 * 1024;

/** A split leaves headroom, so that entries can grow without causing another split. */
const SPLIT_PAGE_BYTES = 11 * 1024;

const NON_ASCII_PATTERN = /[\u0080-\u{10ffff}]/gu;

const countUtf8Bytes = (text: string): number =>
  // Beyond one byte for each UTF-16 code unit, a code point takes 1 more below U+0800, else 2.
  text.length + sumBy(text.match(NON_ASCII_PATTERN) ?? [], match => (match < '\u0800' ? 1 : 2));

/** Distributes `entries` over one or more pages, in order. An oversized entry gets its own page. */
export const splitIntoPages = <Entry extends { json: string }>(entries: Entry[]): Entry[][] => {
  const sizedEntries = entries.map(entry => ({ entry, byteCount: countUtf8Bytes(entry.json) }));
  if (sumBy(sizedEntries, ({ byteCount }) => byteCount) <= MAX_PAGE_BYTES) {
    return [entries];
  }
  const pages: Entry[][] = [];
  let freeBytes = 0;
  for (const { entry, byteCount } of sizedEntries) {
    if (byteCount > freeBytes) {
      pages.push([]);
      freeBytes = SPLIT_PAGE_BYTES;
    }
    pages.at(-1)?.push(entry);
    freeBytes -= byteCount;
  }
  return pages;
};
