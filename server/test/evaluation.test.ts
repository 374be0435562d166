import { evaluatePrompt, formatSummary } from '../../dev/eval/evaluation.mts';
import { EVALUATION_PROMPTS } from '../../dev/eval/prompts';
import { standInModel } from '../../dev/server/standInModel.mts';

const TIMEOUT_MS = 18_000;

const evaluateReply = reply =>
  evaluatePrompt(
    { getCompletion: async () => reply },
    { ...EVALUATION_PROMPTS[0], existingItems: ['Salsa'] },
    TIMEOUT_MS,
  );

test('every prompt runs through the pipeline', async () => {
  const results = await Promise.all(
    EVALUATION_PROMPTS.map(prompt => evaluatePrompt(standInModel, prompt, TIMEOUT_MS)),
  );
  expect(formatSummary(results)).toContain('Usable: 35 of 35 (100%)');
});

test('the summary counts unusable replies and repeated items', async () => {
  const results = [
    await evaluateReply('["Limes", "limes", "Beans", "Rice", "Salsa"]'),
    await evaluateReply('No.'),
  ];
  expect(formatSummary(results).split('\n')).toEqual([
    'Usable: 1 of 2 (50%)',
    'Items per usable reply: min 3, median 3, p95 3, max 3',
    'Repeated items: 2 in 1 of 2 replies',
    expect.stringMatching(/^Latency in ms: min \d+/),
  ]);
});

test('the summary handles a model with no usable reply', async () => {
  expect(formatSummary([await evaluateReply('')])).toContain('Items per usable reply: none');
});
