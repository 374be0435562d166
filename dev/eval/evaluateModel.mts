import { parseArgs } from 'node:util';

import { createModelClient } from '../../server/src/generation/createModelClient';
import { runCommand } from '../../server/src/runCommand';
import {
  modelSettingsSchema,
  parseSettings,
  timeoutSettingsSchema,
} from '../../server/src/settings';
import { evaluatePrompt, type EvaluationResult, formatSummary } from './evaluation.mts';
import { EVALUATION_PROMPTS } from './prompts';

await runCommand(async () => {
  const { values } = parseArgs({ options: { 'show-items': { type: 'boolean' } } });
  const settings = parseSettings(
    modelSettingsSchema.extend(timeoutSettingsSchema.shape),
    process.env,
  );
  const modelClient = createModelClient(settings);
  console.log(`Sending ${EVALUATION_PROMPTS.length} prompts to ${settings.MODEL_NAME}\n`);

  const results: EvaluationResult[] = [];
  for (const prompt of EVALUATION_PROMPTS) {
    const result = await evaluatePrompt(modelClient, prompt, settings.GENERATION_TIMEOUT_MS);
    results.push(result);
    const outcome = result.failure ?? `${result.items.length} items`;
    const latency = `${Math.round(result.latencyMs)} ms`;
    console.log(prompt.useCase.padEnd(9), outcome.padEnd(16), latency.padStart(8), prompt.title);
    if (values['show-items']) {
      result.items.forEach(item => console.log(`  - ${item}`));
    }
  }
  console.log(`\n${formatSummary(results)}`);
});
