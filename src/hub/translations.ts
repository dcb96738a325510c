import { isObject } from '../common/parse';
import type { CommandSender } from './command-sender';

export type Translations = Record<string, string>;

/** Maps a BCP 47 locale to the hub's language code. The hub falls back to English for an unknown one. */
function getHubLanguage(locale: string): string {
  if (/^zh-(Hant|TW|HK|MO)/.test(locale)) return 'zh-Hant';
  if (locale.startsWith('zh')) return 'zh-Hans';
  if (locale === 'pt-BR' || locale === 'en-GB') return locale;
  return locale.split('-')[0] ?? 'en';
}

export async function fetchTranslations(
  sender: CommandSender,
  { locale, category, integration }: { locale: string; category: string; integration?: string[] },
): Promise<Translations> {
  const language = getHubLanguage(locale);
  const result = await sender.sendCommand({ type: 'frontend/get_translations', language, category, integration });
  const resources = isObject(result) && isObject(result.resources) ? result.resources : {};
  return Object.fromEntries(
    Object.entries(resources).filter((entry): entry is [string, string] => typeof entry[1] === 'string'),
  );
}
