// Hermes has no Intl.DisplayNames.
const LANGUAGE_NAMES: Record<string, string> = {
  ar: 'Arabic',
  da: 'Danish',
  de: 'German',
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  hi: 'Hindi',
  id: 'Indonesian',
  it: 'Italian',
  ja: 'Japanese',
  ko: 'Korean',
  nb: 'Norwegian',
  nl: 'Dutch',
  pl: 'Polish',
  pt: 'Portuguese',
  ru: 'Russian',
  sv: 'Swedish',
  th: 'Thai',
  tr: 'Turkish',
  uk: 'Ukrainian',
  vi: 'Vietnamese',
  zh: 'Chinese',
};

/** Returns "English (US)" for `en-US`, or `languageTag` itself for a less common language. */
export function formatLanguage(languageTag: string): string {
  const [language = '', ...subtags] = languageTag.split('-');
  const name = LANGUAGE_NAMES[language];
  if (name === undefined) return languageTag;
  return subtags.length > 0 ? `${name} (${subtags.join('-')})` : name;
}
