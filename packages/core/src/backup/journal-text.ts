import { toLocalDate, toLocalTime, type Timestamp } from '../dates';
import type { Checkpoint, Goal } from '../goals';
import { groupItems } from './group-items';
import { getPhotoEntryName, type Manifest, type ManifestEntry } from './manifest';
import { yieldToEventLoop, type BackupTaskOptions } from './progress';

const GOAL_SEPARATOR = '='.repeat(60);
const ENTRY_INDENT = ' '.repeat(4);

function joinLines(lines: string[]): string {
  return lines.filter((line) => line !== '').join('\n');
}

function formatTimestamp(timestamp: Timestamp, timeZone: string): string {
  return `${toLocalDate(timestamp, timeZone)} ${toLocalTime(timestamp, timeZone)}`;
}

function formatGoal({ title, destination, startDate, targetDate, status }: Goal): string {
  const schedule = `${startDate} to ${targetDate} (${status})`;
  return joinLines([GOAL_SEPARATOR, title, destination, schedule, GOAL_SEPARATOR]);
}

function formatCheckpoint({ title, dueDate, completedAt }: Checkpoint, timeZone: string): string {
  return completedAt === null
    ? `[ ] ${title} (due ${dueDate})`
    : `[x] ${title} (due ${dueDate}, done ${toLocalDate(completedAt, timeZone)})`;
}

function formatEntry({ createdAt, text, photos }: ManifestEntry, timeZone: string): string {
  const photoLines = photos.map(
    ({ id, file }) => `Photo: ${file ? getPhotoEntryName(id) : 'missing'}`,
  );
  const block = joinLines([formatTimestamp(createdAt, timeZone), text, ...photoLines]);
  return block.replace(/^(?=.)/gm, ENTRY_INDENT);
}

/** Returns the content of journal.txt: the same goals and entries, for a person to read. */
export async function buildJournalText(
  { createdAt, goals, entries }: Manifest,
  timeZone: string,
  options: BackupTaskOptions,
): Promise<string> {
  const entriesByCheckpointId = groupItems(entries, ({ checkpointId }) => checkpointId);
  const blocks = [
    `Starwend journal\nSaved ${formatTimestamp(createdAt, timeZone)}. Times are in ${timeZone}.`,
  ];

  for (const goal of goals) {
    blocks.push(formatGoal(goal));
    for (const checkpoint of goal.checkpoints) {
      blocks.push(formatCheckpoint(checkpoint, timeZone));
      for (const entry of entriesByCheckpointId.get(checkpoint.id) ?? []) {
        blocks.push(formatEntry(entry, timeZone));
        await yieldToEventLoop(options);
      }
    }
    await yieldToEventLoop(options);
  }
  return `${blocks.join('\n\n')}\n`;
}
