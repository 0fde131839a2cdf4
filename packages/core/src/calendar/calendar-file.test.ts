import ICAL from 'ical.js';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildCalendarFile, getCalendarFileName } from './calendar-file';
import { buildGoal } from '../../test/goal-builders';

const NOW = new Date('2025-01-15T12:00:00.000Z');

function parseEvents(text) {
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

function buildWithTitle(title) {
  return buildCalendarFile(buildGoal({ checkpoints: [{ title }] }), NOW);
}

afterEach(() => vi.unstubAllEnvs());

describe('buildCalendarFile', () => {
  it('writes one event per checkpoint', () => {
    const events = parseEvents(buildCalendarFile(buildGoal(), NOW));

    expect(events.map(({ summary }) => summary)).toEqual(['Run 5 km', 'Run 10 km', 'Race day']);
  });

  it('names the goal and the position in the description', () => {
    const events = parseEvents(buildCalendarFile(buildGoal(), NOW));

    expect(events[1].description).toBe('Run a half marathon\nCheckpoint 2 of 3');
  });

  it.each(['Pacific/Kiritimati', 'UTC', 'America/Los_Angeles'])(
    'writes the due date as an all-day event in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);

      expect(buildCalendarFile(buildGoal(), NOW)).toContain(
        'DTSTART;VALUE=DATE:20250331\r\nDTEND;VALUE=DATE:20250401\r\n',
      );
    },
  );

  it('writes now as a UTC DTSTAMP', () => {
    vi.stubEnv('TZ', 'Asia/Tokyo');

    expect(buildCalendarFile(buildGoal(), NOW)).toContain('DTSTAMP:20250115T120000Z');
  });

  it('keeps the UID when a checkpoint changes its title and date', () => {
    const goal = buildGoal({ checkpoints: [{}] });
    const checkpoints = [{ ...goal.checkpoints[0], title: 'Renamed', dueDate: '2025-03-02' }];

    const [original] = parseEvents(buildCalendarFile(goal, NOW));
    const [edited] = parseEvents(buildCalendarFile({ ...goal, checkpoints }, NOW));

    expect(edited.uid).toBe(original.uid);
  });

  it('gives each checkpoint its own UID', () => {
    const events = parseEvents(buildCalendarFile(buildGoal(), NOW));

    expect(new Set(events.map(({ uid }) => uid)).size).toBe(3);
  });

  it('gives a later export a higher SEQUENCE', () => {
    const goal = buildGoal();

    const [earlier] = parseEvents(buildCalendarFile(goal, NOW));
    const [later] = parseEvents(buildCalendarFile(goal, new Date('2025-01-15T12:00:05.000Z')));

    expect(later.sequence).toBeGreaterThan(earlier.sequence);
  });

  it('escapes commas, semicolons and backslashes', () => {
    expect(buildWithTitle(String.raw`a, b; c\new`)).toContain(String.raw`SUMMARY:a\, b\; c\\new`);
  });

  it.each([0, 1, 2, 3])('keeps emoji whole across a fold after %i letters', (letterCount) => {
    const title = 'a'.repeat(letterCount) + '🌟'.repeat(70);

    const [event] = parseEvents(Buffer.from(buildWithTitle(title)).toString());

    expect(event.summary).toBe(title);
  });

  it('writes no line above 75 octets', () => {
    const lines = buildWithTitle('星'.repeat(80)).split('\r\n');

    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  });

  it.each(['\r', '\n', '\r\n'])('escapes the line break %j in a title', (lineBreak) => {
    expect(buildWithTitle(`a${lineBreak}END:VEVENT`)).toContain('SUMMARY:a\\nEND:VEVENT\r\n');
  });
});

describe('getCalendarFileName', () => {
  it.each([
    ['Run a half marathon', 'Run a half marathon.ics'],
    ['../Save 10%: now?', 'Save 10 now.ics'],
    ['日本語を学ぶ', '日本語を学ぶ.ics'],
    ['???', 'Starwend goal.ics'],
  ])('turns %j into %j', (title, expected) => {
    expect(getCalendarFileName(title)).toBe(expected);
  });

  it('fits a title of 80 emoji in 255 bytes', () => {
    expect(Buffer.byteLength(getCalendarFileName('🌟'.repeat(80)))).toBeLessThanOrEqual(255);
  });
});
