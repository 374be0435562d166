import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

// The parser represents a missing token as an empty leaf.
const findErrorNodes = (node: SgNode): SgNode[] =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? [node]
    : node.children().flatMap(findErrorNodes);

/** Returns the 1-based line number of each syntax error. It does not check types. */
export const findSwiftErrorLines = (source: string) =>
  findErrorNodes(parse('swift', source).root()).map(node => node.range().start.line + 1);
