import type { FlowStep, PendingFlow } from '../../hub/config-flows';
import type { Translations } from '../../hub/translations';

/** Returns the text under `component.<handler>.<key>` with its placeholders filled, if the hub has one. */
export type TranslateFlowText = (key: string) => string | undefined;

function fillPlaceholders(template: string, placeholders: Record<string, unknown>): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) => String(placeholders[name] ?? '')).trim();
}

/** The hub's texts are Markdown. A link keeps its address, and images and tags are left to the hub's web page. */
export function convertMarkdown(markdown: string): string {
  return markdown
    .replace(/!\[[^\]]*\]\([^)]*\)|<\/?(?:ha-[\w-]+|img|b|i|br|p)\b[^>]*>/g, '')
    .replace(/\[([^\]]+)\]\(([^)]+)\)/g, (_, label: string, url: string) => (label === url ? url : `${label} (${url})`))
    .replace(/\*\*|`|^#+ /gm, '')
    .replace(/^[-*] /gm, '• ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function createFlowTranslator(translations: Translations, step: FlowStep): TranslateFlowText {
  return (key) => {
    const template =
      translations[`component.${step.translation_domain}.${key}`] ?? translations[`component.${step.handler}.${key}`];
    return template ? convertMarkdown(fillPlaceholders(template, step.description_placeholders)) : undefined;
  };
}

/** The device's name as the hub words it, else the integration's. */
export function getFlowTitle(
  { handler, context }: PendingFlow,
  translations: Translations,
  integrationName: string,
): string {
  const placeholders = context.title_placeholders;
  if (Object.keys(placeholders).length === 0) return integrationName;
  return (
    fillPlaceholders(translations[`component.${handler}.config.flow_title`] ?? '{name}', placeholders) ||
    integrationName
  );
}
