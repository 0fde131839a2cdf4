import { z } from 'zod';

import { truncateText } from '../text';
import { BackupError } from './errors';
import {
  APP_NAME,
  FORMAT_VERSION,
  MANIFEST_NAME,
  manifestEntrySchema,
  manifestEnvelopeSchema,
  manifestGoalSchema,
  type Manifest,
} from './manifest';
import { processInChunks, yieldToEventLoop, type BackupTaskOptions } from './progress';

/** The user sees the message, and it can quote a value of any length. */
const MAX_MESSAGE_LENGTH = 300;

/** The fields that every version of the format has. */
const identitySchema = z.object({ app: z.literal(APP_NAME), formatVersion: z.unknown() });

async function decodeJson(bytes: Uint8Array): Promise<unknown> {
  // On a phone, TextDecoder is written in JavaScript and would block on a large input.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  try {
    await processInChunks(bytes, (chunk) => parts.push(decoder.decode(chunk, { stream: true })));
    return JSON.parse(parts.join('') + decoder.decode());
  } catch (cause) {
    throw new BackupError('invalidData', `${MANIFEST_NAME} is not UTF-8 JSON`, { cause });
  }
}

function assertKnownFormat(json: unknown): void {
  const identity = identitySchema.safeParse(json);
  if (!identity.success) throw new BackupError('notBackup', `app is not "${APP_NAME}"`);

  const { formatVersion } = identity.data;
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'newerVersion',
      `formatVersion (${formatVersion}) is above the latest known version (${FORMAT_VERSION})`,
    );
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: (string | number)[]) {
  const result = schema.safeParse(value, { path });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new BackupError('invalidData', truncateText(problems.join('\n'), MAX_MESSAGE_LENGTH));
}

async function parseItems<Item>(
  schema: z.ZodType<Item>,
  values: unknown[],
  key: string,
  options: BackupTaskOptions,
): Promise<Item[]> {
  const items: Item[] = [];
  for (const [index, value] of values.entries()) {
    items.push(parseValue(schema, value, [key, index]));
    await yieldToEventLoop(options);
  }
  return items;
}

function assertUniqueIds(items: { id: string }[]): void {
  const ids = new Set<string>();
  for (const { id } of items) {
    if (ids.has(id)) throw new BackupError('invalidData', `id ${id} occurs twice`);
    ids.add(id);
  }
}

function assertReferentialIntegrity({ goals, entries }: Manifest): void {
  const checkpoints = goals.flatMap((goal) => goal.checkpoints);
  const photos = entries.flatMap((entry) => entry.photos);
  [goals, checkpoints, entries, photos].forEach(assertUniqueIds);

  const checkpointIds = new Set(checkpoints.map(({ id }) => id));
  for (const { checkpointId } of entries) {
    if (!checkpointIds.has(checkpointId)) {
      throw new BackupError('invalidData', `No checkpoint has checkpointId ${checkpointId}`);
    }
  }
}

/** Validates the bytes of backup.json one goal and one entry at a time, and yields between them. */
export async function parseManifest(
  bytes: Uint8Array,
  options: BackupTaskOptions,
): Promise<Manifest> {
  const json = await decodeJson(bytes);
  assertKnownFormat(json);

  const envelope = parseValue(manifestEnvelopeSchema, json, []);
  const manifest = {
    ...envelope,
    goals: await parseItems(manifestGoalSchema, envelope.goals, 'goals', options),
    entries: await parseItems(manifestEntrySchema, envelope.entries, 'entries', options),
  };
  assertReferentialIntegrity(manifest);
  return manifest;
}
