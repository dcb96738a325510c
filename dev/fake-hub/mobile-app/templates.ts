import type { Hub } from '../core/hub';
import type { JsonObject } from '../core/values';

const NONCE_TEMPLATE = /^\{\{\s*nonce\s*\}\}$/;

/** The hub returns rendered text that is a number as a number. */
function parseResult(text: string): string | number {
  return /^-?(0|[1-9]\d*)(\.\d+)?$/.test(text) ? Number(text) : text;
}

/** The fake has no Jinja. It renders plain text, the identity challenge, and the app's entity snapshot. */
export function renderTemplate(hub: Hub, template: string, variables: JsonObject = {}): unknown {
  if (!template.includes('{{')) return parseResult(template);
  if (NONCE_TEMPLATE.test(template)) return parseResult(String(variables.nonce ?? ''));
  if (typeof variables.entity_id === 'string') {
    const state = hub.states.get(variables.entity_id);
    return `json:${JSON.stringify(state ? { s: state.state, a: state.attributes, lc: state.lastChanged } : null)}`;
  }
  return { error: `The fake hub cannot render the template ${template}` };
}
