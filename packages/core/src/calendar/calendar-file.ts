import { millisecondsInSecond } from 'date-fns/constants';
import ICAL from 'ical.js';

import { addDays } from '../dates';
import type { Goal } from '../goals';
import { truncateText } from '../text';

// The library does not count a continuation line's leading space toward RFC 5545's 75 octets.
ICAL.foldLength = 74;

/** 60 code points of 4 bytes and the extension fit in a file name's 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;

/** The library escapes only LF. A TEXT value can hold no other control character except a tab. */
function normalizeControlCharacters(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\t\n -~\u0080-\uffff]/g, ' ');
}

/** Returns iCalendar text with one all-day event per checkpoint. */
export function buildCalendarFile(goal: Goal, now: Date): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Starwend//Starwend//EN');
  calendar.addPropertyWithValue('calscale', 'GREGORIAN');

  // A calendar replaces an event of the same UID only if SEQUENCE has grown.
  const goalAgeMs = now.getTime() - Date.parse(goal.createdAt);
  const sequence = goalAgeMs > 0 ? Math.floor(goalAgeMs / millisecondsInSecond) : 0;

  goal.checkpoints.forEach(({ id, title, dueDate }, index) => {
    const description = `${goal.title}\nCheckpoint ${index + 1} of ${goal.checkpoints.length}`;
    const event = new ICAL.Component('vevent');
    event.addPropertyWithValue('uid', `${id}@starwend`);
    event.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(now, true));
    event.addPropertyWithValue('sequence', sequence);
    event.addPropertyWithValue('dtstart', ICAL.Time.fromDateString(dueDate));
    event.addPropertyWithValue('dtend', ICAL.Time.fromDateString(addDays(dueDate, 1)));
    event.addPropertyWithValue('summary', normalizeControlCharacters(title));
    event.addPropertyWithValue('description', normalizeControlCharacters(description));
    event.addPropertyWithValue('transp', 'TRANSPARENT');
    calendar.addSubcomponent(event);
  });

  return `${calendar.toString()}\r\n`;
}

/** Returns the title without the characters that a file system or a file URL reserves. */
export function getCalendarFileName(goalTitle: string): string {
  const words = normalizeControlCharacters(goalTitle).replace(/[\s"#%*./:<>?[\\\]^|]+/g, ' ');
  return `${truncateText(words, MAX_FILE_NAME_LENGTH) || 'Starwend goal'}.ics`;
}
