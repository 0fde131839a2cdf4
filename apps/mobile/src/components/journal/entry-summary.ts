import { truncateText, type EntryContent } from '@starwend/core';

import { formatCount } from '../../lib/formatters';

/** Returns the start of the note as one line, or the photo count if there is no note. */
export function summarizeEntry({ text, photoPaths }: EntryContent, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line === '') return photoPaths.length > 0 ? formatCount(photoPaths.length, 'photo') : 'Empty';

  const summary = truncateText(line, maxLength);
  return summary === line ? line : `${summary}…`;
}
