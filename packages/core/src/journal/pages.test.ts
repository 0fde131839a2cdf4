import { describe, expect, it } from 'vitest';

import { saveEntry } from './entries';
import { groupEntriesByMonth, listJournalPage } from './pages';
import { createJournalServices, SAVED_ENTRY } from '../../test/journal-fixture';

async function searchNotes(services, query) {
  const { entries } = await listJournalPage(services, query);
  return entries.map(({ text }) => text);
}

describe('listJournalPage', () => {
  it('returns entries newest first, with their checkpoint and goal', async () => {
    const services = await createJournalServices([
      { text: 'Older' },
      { text: 'Newer', createdAt: '2025-02-01T00:00:00.000Z' },
    ]);
    const titles = { checkpointTitle: 'Run 5 km', goalTitle: 'Run a half marathon' };

    expect(await listJournalPage(services, '')).toMatchObject({
      entries: [
        { text: 'Newer', ...titles },
        { text: 'Older', ...titles },
      ],
      nextCursor: null,
    });
  });

  it('returns each entry once across pages when timestamps are equal', async () => {
    const services = await createJournalServices(
      Array(100).fill({ createdAt: '2025-01-01T00:00:00.000Z' }),
    );

    const pages = [await listJournalPage(services, '')];
    while (pages.at(-1).nextCursor) {
      pages.push(await listJournalPage(services, '', pages.at(-1).nextCursor));
    }

    const entryIds = pages.flatMap(({ entries }) => entries.map(({ id }) => id));
    expect(pages.map(({ entries }) => entries.length)).toEqual([40, 40, 20]);
    expect(new Set(entryIds).size).toBe(100);
  });

  it('reads a page of 5,000 entries in one statement that needs no sort', async () => {
    const services = await createJournalServices(Array(5000).fill({}));
    services.connection.executedSql.length = 0;

    await listJournalPage(services, '');

    const [statement, ...otherStatements] = services.connection.executedSql;
    const plan = await services.connection.executeStatement(
      `explain query plan ${statement}`,
      [40],
    );
    expect(otherStatements).toEqual([]);
    expect(plan.join()).toContain('SCAN journal_entries USING INDEX journal_entries_created_at');
  });

  it.each([
    ['case', 'FROST', 'Frost on the path', 'Rain on the path'],
    ['case outside ASCII', 'МОСКВА', 'Снова москва', 'Снова дома'],
    ['accents in the note', 'cafe', 'At the Café', 'At the cave'],
    ['accents in the query', 'mañana', 'Hasta manana', 'Hasta luego'],
    ['Chinese', '跑步', '今天去跑步了', '今天去游泳了'],
    ['one Chinese character', '跑', '今天去跑步了', '今天去游泳了'],
    ['Japanese voicing marks', 'がっこう', 'がっこうへ行く', 'かっこうが鳴く'],
    ['half-width katakana', 'ﾏﾗｿﾝ', '初マラソン完走', '初登山'],
    ['a percent sign', '0%', 'Gave it 100%', 'Ran 100 m'],
    ['an underscore', 'a_b', 'See a_b', 'See a-b'],
    ['a backslash', '\\', 'See a\\b', 'See a/b'],
    ['an apostrophe', "didn't", "I didn't stop", 'I didnt stop'],
    ['a typographic apostrophe', 'didn’t', "I didn't stop", 'I didnt stop'],
    ['double quotes', '"easy"', 'An "easy" day', 'An easy day'],
    ['words in any order', 'path frost', 'Frost on the path', 'Frost on the roof'],
  ])('searches with %s', async (_description, query, matchingNote, otherNote) => {
    const services = await createJournalServices([{ text: matchingNote }, { text: otherNote }]);

    expect(await searchNotes(services, query)).toEqual([matchingNote]);
  });

  it.each([
    ['its checkpoint title', '5 KM'],
    ['its goal title', 'marathon'],
    ['its goal title and its note together', 'marathon frost'],
  ])('finds an entry by %s', async (_description, query) => {
    const services = await createJournalServices([{ text: 'Frost' }]);

    expect(await searchNotes(services, query)).toEqual(['Frost']);
  });

  it('finds an entry by its edited note', async () => {
    const services = await createJournalServices([{ text: 'Frost' }]);

    await saveEntry(services, SAVED_ENTRY, { text: 'Été', photoPaths: [] });

    expect(await searchNotes(services, 'ete')).toEqual(['Été']);
  });

  it('accepts a query of 5,000 words', async () => {
    const services = await createJournalServices([{}]);
    const query = Array.from({ length: 5000 }, (_, index) => `word${index}`).join(' ');

    expect(await searchNotes(services, query)).toEqual([]);
  });
});

describe('groupEntriesByMonth', () => {
  it('starts a month at local midnight', () => {
    const [march, lateFebruary, earlyFebruary] = [
      { createdAt: '2025-03-01T08:00:00.000Z' },
      { createdAt: '2025-03-01T07:59:59.999Z' },
      { createdAt: '2025-02-02T00:00:00.000Z' },
    ];

    expect(
      groupEntriesByMonth([march, lateFebruary, earlyFebruary], 'America/Los_Angeles'),
    ).toEqual([
      { type: 'month', firstDay: '2025-03-01' },
      { type: 'entry', entry: march },
      { type: 'month', firstDay: '2025-02-01' },
      { type: 'entry', entry: lateFebruary },
      { type: 'entry', entry: earlyFebruary },
    ]);
  });
});
