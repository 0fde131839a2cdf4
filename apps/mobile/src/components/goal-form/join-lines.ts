/** A title input is multiline only so that it wraps, so pasted control characters become spaces. */
export function joinLines(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}
