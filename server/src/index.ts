import { parseConfig, productionConfigSchema } from './config.js';
import { createLlmPlanner } from './llm/llm-planner.js';
import { runServerProcess } from './process.js';

await runServerProcess((logger) => {
  const config = parseConfig(productionConfigSchema, process.env);
  return { config, logger, planner: createLlmPlanner(config) };
});
