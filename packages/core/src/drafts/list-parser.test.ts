import { describe, expect, it } from 'vitest';

import { parseCheckpointList } from './list-parser';

const parseTitles = (text) => parseCheckpointList(text).map(({ title }) => title);

describe('parseCheckpointList', () => {
  it.each([
    '\n',
    '\r\n',
    '\r',
    '\u2028',
    '\v',
    '\n \n\u00a0\n',
    '\n,,\n',
    '\n---\n',
    '\n***\n',
    '\n===\n',
    '\n-\n',
    '\n```text\n',
  ])('splits lines at %j', (separator) => {
    expect(parseTitles(`Run${separator}Swim${separator}`)).toEqual(['Run', 'Swim']);
  });

  it.each([
    '- ',
    '* ',
    '+ ',
    '•',
    '\t◦ ',
    '– ',
    '☐ ',
    '✅ ',
    '\uf0b7\t',
    '## ',
    '\ufeff- ',
    '-\u00a0',
    '1. ',
    '12) ',
    '(3) ',
    '4\t',
    'a) ',
    'b. ',
    'iv. ',
    '1、',
    '2️⃣ ',
    '[ ] ',
    '- [ ] ',
    '* [x] ',
    '1. [X] ',
    '- [ ] 1. ',
    '> - ',
    '• ☐ ',
    '1. ✅ ',
    '- [✓] ',
    'o\t',
    '\uf0a7\t',
    '◆ ',
    '➢ ',
    '🔹 ',
    '▶️ ',
    '-> ',
    '1.) ',
    '1- ',
    '1.2. ',
    'II. ',
    '① ',
    '🔟 ',
    '１．',
    '| 1 | ',
    'FALSE\t',
  ])('removes the list marker %j', (marker) => {
    expect(parseTitles(`${marker}Run\n${marker}5 km run`)).toEqual(['Run', '5 km run']);
  });

  it.each([
    '-Run',
    '1.Run',
    '1 - Run',
    '1: Run',
    '**Run**',
    '*Run*',
    '~~Run~~',
    '`Run`',
    'Run,',
    'Run\0',
    '| Run | |',
  ])('reads %j as "Run"', (line) => {
    expect(parseTitles(line)).toEqual(['Run']);
  });

  it.each([
    '5 km run',
    '2.5 km swim',
    '2,5 km swim',
    '1,000 words',
    '5 - 10 km',
    '5:30 wake-up',
    '-5 kg',
    '+10 kg squat',
    '100',
    '10-minute walk',
    '3*10 squats, 4*8 lunges',
    '🏃 Run',
    'Drop by',
    '#1 priority',
    'A. Smith interview',
    'Read "Emma", then rest',
    '"Emma", then rest',
    '"Emma"',
    'Race (finally)',
    'Family day 👨‍👩‍👧',
    'Race 03/01/2025',
    '1.3.2025 Race',
    'Race March 1',
    'Race 2025-3-1',
    'Review 2025-03-01 notes',
    'Ship v2025-03-01',
  ])('keeps %j whole, with no date', (title) => {
    expect(parseCheckpointList(title)).toEqual([{ title, dueDate: null }]);
  });

  it.each([
    ' ',
    '\u00a0',
    '\t',
    ',',
    ', ',
    ';',
    ': ',
    '-',
    ' - ',
    ' – ',
    '—',
    ' | ',
    ' → ',
    ' -> ',
    ' · ',
    '：',
  ])('reads a date at either end that is set off by %j', (separator) => {
    const expected = { title: '5 km run', dueDate: '2025-03-01' };

    expect(
      parseCheckpointList(`2025-03-01${separator}5 km run\n5 km run${separator}2025-03-01`),
    ).toEqual([expected, expected]);
  });

  it.each([
    'Run (2025-03-01)',
    'Run(2025-03-01)',
    '(2025-03-01) Run',
    'Run（2025-03-01）',
    'Run (due 2025-03-01)',
    'Run by 2025-03-01',
    '- [ ] Run 📅 2025-03-01',
    '\u202a2025-03-01\u202c Run',
    '[2025-03-01] Run',
    '- [ ] 2025-03-01: Run',
    '1. Run - 2025-03-01.',
    '1\tRun\t2025-03-01\t',
    '| Run | 2025-03-01 |',
    '**2025‑03‑01** Run',
  ])('reads the title and the date of %j', (line) => {
    expect(parseCheckpointList(line)).toEqual([{ title: 'Run', dueDate: '2025-03-01' }]);
  });

  it.each([
    ['"Run, then swim",2025-03-01', 'Run, then swim'],
    ['"Read ""Emma""";"2025-03-01"', 'Read "Emma"'],
    ['2025-03-01\t"Run\nand swim"', 'Run and swim'],
  ])('reads the quoted spreadsheet cells of %j', (row, title) => {
    expect(parseCheckpointList(row)).toEqual([{ title, dueDate: '2025-03-01' }]);
  });

  it.each(['A. Rest\nB. 5 km run', '1 - Rest\n\n2 - 5 km run', '1: Rest\n2: 5 km run'])(
    'removes the ambiguous numbering of %j, which counts up from the first line',
    (text) => {
      expect(parseTitles(text)).toEqual(['Rest', '5 km run']);
    },
  );

  it('keeps ranges whose first numbers do not count up', () => {
    expect(parseTitles('1 - 3 km\n3 - 5 km')).toEqual(['1 - 3 km', '3 - 5 km']);
  });

  it('reads a date from an inner spreadsheet cell', () => {
    expect(parseCheckpointList('Run\t2025-03-01\tby the river')).toEqual([
      { title: 'Run by the river', dueDate: '2025-03-01' },
    ]);
  });

  it('returns a line that has only a date', () => {
    expect(parseCheckpointList('2025-03-01')).toEqual([{ title: '', dueDate: '2025-03-01' }]);
  });

  it('returns a date that does not exist as it is written', () => {
    expect(parseCheckpointList('Run 2025-02-30')).toEqual([
      { title: 'Run', dueDate: '2025-02-30' },
    ]);
  });

  it('leaves a second date in the title', () => {
    expect(parseCheckpointList('2025-03-01 Run 2025-03-08')).toEqual([
      { title: 'Run 2025-03-08', dueDate: '2025-03-01' },
    ]);
  });

  it('does not shorten a long title or a long list', () => {
    const titles = Array(61).fill('a'.repeat(81));

    expect(parseTitles(titles.join('\n'))).toEqual(titles);
  });
});
