import { findSelectorProblems } from '../selectors';

const SOURCES = {
  protocol: '- (void)save:(NSString *)json\n      reject:(RCTPromiseRejectBlock)reject;',
  adapter: `- (void)save:(NSString *)json reject:(RCTPromiseRejectBlock)reject
{
  [_module save:json reject:reject];
}`,
  swift: '@objc(save:reject:)\n  public func save(_ json: String, reject: Reject) {}',
};

test('accepts matching sources', () => {
  expect(findSelectorProblems(SOURCES)).toEqual([]);
});

test.each([
  ['codegen produced no methods', 'protocol', '- (void)', ''],
  ['the adapter does not implement save:reject:', 'adapter', '(void)save', '(void)store'],
  ['the adapter does not forward save:reject:', 'adapter', '[_module', '[self'],
  ['Swift does not export save:reject:', 'swift', 'reject:)', 'rejecter:)'],
])('reports that %s', (expectedProblem, sourceName, original, replacement) => {
  const sources = { ...SOURCES, [sourceName]: SOURCES[sourceName].replace(original, replacement) };
  expect(findSelectorProblems(sources)).toEqual([expectedProblem]);
});
