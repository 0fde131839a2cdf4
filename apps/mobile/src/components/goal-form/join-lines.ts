/** A title input is multiline only so that it wraps, so a pasted line break becomes a space. */
export function joinLines(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}
