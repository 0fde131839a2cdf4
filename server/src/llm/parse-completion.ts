import { z } from 'zod';

import { ApiError } from '../errors.js';
import type { PlanStep } from '../plan/planner.js';

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});

const completionSchema = z.object({ choices: z.array(choiceSchema) });

// Looser than the schema in the prompt: `createPlan` corrects counts, lengths and ranges.
const replySchema = z.object({
  steps: z.array(z.object({ title: z.string().trim().min(1), dayOffset: z.int() })).min(1),
});

function createReplyError(message: string): ApiError {
  return new ApiError('upstream_failed', { message });
}

/** Removes what models put around the object: a reasoning block, a Markdown fence or prose. */
function extractJsonObject(content: string): string {
  const answer = content.replace(/^\s*<think>.*?<\/think>/s, '');
  return answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
}

export function parseCompletion(completion: unknown): PlanStep[] {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) throw createReplyError('The LLM response is not a chat completion');
  if (choice.finish_reason === 'length') throw createReplyError('The LLM reply was truncated');
  if (choice.finish_reason === 'content_filter' || choice.message.refusal) {
    throw createReplyError('The LLM refused the request');
  }

  try {
    return replySchema.parse(JSON.parse(extractJsonObject(choice.message.content ?? ''))).steps;
  } catch {
    throw createReplyError('The LLM reply does not match the plan schema');
  }
}
