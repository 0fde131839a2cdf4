import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

function createIntegerSchema(min: number, max: number) {
  return z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);
}

// Counters are PostgreSQL integers and keep counting past their limit.
const limitSchema = createIntegerSchema(1, 1_000_000_000);

export const serverConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  RATE_LIMIT_HMAC_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  TRUST_PROXY: createIntegerSchema(0, 10).default(0),
  PLAN_CLIENT_LIMIT_PER_HOUR: limitSchema.default(20),
  PLAN_GLOBAL_LIMIT_PER_DAY: limitSchema.default(2000),
  DIAGNOSTICS_CLIENT_LIMIT_PER_HOUR: limitSchema.default(60),
});

export const llmConfigSchema = z.object({
  LLM_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  LLM_MODEL: z.string(),
  LLM_API_KEY: z.string().optional(),
});

export const productionConfigSchema = serverConfigSchema.extend(llmConfigSchema.shape);

export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type LlmConfig = z.infer<typeof llmConfigSchema>;

/** Treats a blank variable as unset. The error names each invalid variable, but no value. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => {
    const name = path.join('.');
    return `${name} ${name in variables ? message : 'is required'}`;
  });
  throw new Error(`Invalid configuration: ${messages.join('; ')}`);
}
