import type { AppleFoundationModels } from '@react-native-ai/apple';
import { buildLocalPrompt, parseLocalReply, type LocalPlanner } from '@starwend/core';
import { TurboModuleRegistry } from 'react-native';

// The module's default is greedy sampling, which would answer a second try with the same plan.
const SAMPLING_OPTIONS = { temperature: 0.7, topP: 0.9 };

/** Plans with Apple's on-device model. Android does not register the module. */
export function createLocalPlanner(): LocalPlanner {
  // Importing the package would add 1 MB of JavaScript and throw where the module is missing.
  const model = TurboModuleRegistry.get<typeof AppleFoundationModels>('NativeAppleLLM');

  return {
    isAvailable: () => Promise.resolve(model?.isAvailable() ?? false),

    async generatePlan(request) {
      if (!model) throw new Error('The NativeAppleLLM module is not registered');

      const { instructions, prompt, replyJsonSchema } = buildLocalPrompt(request);
      const parts = await model.generateText(
        [
          { role: 'system', content: instructions },
          { role: 'user', content: prompt },
        ],
        { ...SAMPLING_OPTIONS, schema: replyJsonSchema },
      );
      const reply = parts.find((part) => part.type === 'text');
      if (!reply) throw new Error('NativeAppleLLM.generateText returned no part of type "text"');
      return parseLocalReply(reply.text, request);
    },
  };
}
