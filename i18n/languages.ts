/** Translations of en.json by language code. English is in the source itself. */
const TRANSLATIONS: Record<string, Record<string, string> | undefined> = {
  en: {},
};

export const languageOf = (locale: string) => {
  const [code] = locale.split('-');
  const messages = TRANSLATIONS[code];
  return messages ? {locale: code, messages} : {locale: 'en', messages: {}};
};
