import { difference } from 'es-toolkit';

interface ModuleSources {
  /** The module's `@protocol` block in the generated header. */
  protocol: string;
  adapter: string;
  swift: string;
}

const METHOD_SIGNATURE = /^- \([^)]*\)([^;{]+)/gm;
const FORWARDED_MESSAGE = /\[_module ([^\]]+)\]/g;
const SWIFT_SELECTOR = /@objc\(([\w:]+)\)\s+public func/g;

/** Reduces a method signature or message, such as `save:(id)value reject:block`, to its selector. */
const toSelector = (text: string) => text.match(/\w+:/g)?.join('') ?? text.trim();

const findSelectors = (source: string, pattern: RegExp) =>
  Array.from(source.matchAll(pattern), ([, text = '']) => toSelector(text));

/** Checks that each generated method is implemented by the adapter and forwarded to Swift. */
export function findSelectorProblems({ protocol, adapter, swift }: ModuleSources): string[] {
  const generated = findSelectors(protocol, METHOD_SIGNATURE);
  if (generated.length === 0) {
    return ['codegen produced no methods'];
  }
  const implemented = findSelectors(adapter, METHOD_SIGNATURE);
  const forwarded = findSelectors(adapter, FORWARDED_MESSAGE);
  const exported = findSelectors(swift, SWIFT_SELECTOR);
  return [
    ...difference(generated, implemented).map(name => `the adapter does not implement ${name}`),
    ...difference(generated, forwarded).map(name => `the adapter does not forward ${name}`),
    ...difference(forwarded, exported).map(name => `Swift does not export ${name}`),
  ];
}
