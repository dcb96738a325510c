import type { JsonObject } from '../core/values';

/** A step as the hub serialises it, without `flow_id` and `handler`. */
export type Step = JsonObject & { type: string };

export interface StepDefinition {
  step: Step;
  /** Returns the id of the step that follows, or the error codes of a form by field name. */
  getNext?(input: JsonObject): string | { errors: Record<string, string> };
}

export interface FlowDefinition {
  handler: string;
  /** By step id. The flow starts with the first. `finish` creates the entry and needs no definition. */
  steps: Record<string, StepDefinition>;
  /** English texts by their key under `component.<handler>.config`. */
  texts: Record<string, string>;
}

export const FINISH_STEP_ID = 'finish';
const PAIRING_PIN = '1234';

/** The flow of the real hub's test component. */
export const PAIRING_FLOW: FlowDefinition = {
  handler: 'companion_test',
  steps: {
    pair: {
      step: { type: 'form', data_schema: [{ name: 'pin', type: 'string', required: true }] },
      getNext: ({ pin }) => (pin === PAIRING_PIN ? FINISH_STEP_ID : { errors: { pin: 'invalid_pin' } }),
    },
  },
  texts: {
    'step.pair.title': 'Pair {name}',
    'step.pair.description': 'Enter the PIN shown on {name}.',
    'step.pair.data.pin': 'PIN',
    'error.invalid_pin': 'That PIN is not correct.',
  },
};

const BRIDGE_FLOW: FlowDefinition = {
  handler: 'hue',
  steps: {
    method: {
      step: { type: 'menu', menu_options: ['link', 'manual', 'account', 'location', 'legacy'] },
      getNext: (input) => String(input.next_step_id),
    },
    link: { step: { type: 'progress', progress_action: 'wait_for_button' }, getNext: () => FINISH_STEP_ID },
    manual: {
      step: {
        type: 'form',
        data_schema: [
          { name: 'host', type: 'string', required: true, description: { suggested_value: '192.168.1.40' } },
          { name: 'port', type: 'integer', required: true, default: 443, valueMin: 1, valueMax: 65_535 },
          { name: 'api_key', selector: { text: { type: 'password' } }, required: false, optional: true },
          {
            name: 'advanced',
            type: 'expandable',
            required: true,
            schema: [
              { name: 'import_scenes', type: 'boolean', required: true, default: true },
              {
                name: 'updates',
                required: true,
                default: 'push',
                selector: {
                  select: {
                    options: [
                      { value: 'push', label: 'As they happen' },
                      { value: 'poll', label: 'Every minute' },
                    ],
                  },
                },
              },
            ],
          },
        ],
      },
      getNext: ({ host }) => (host === '192.168.1.40' ? FINISH_STEP_ID : { errors: { base: 'cannot_connect' } }),
    },
    account: {
      step: { type: 'external', url: '/auth/external/callback?state={flow_id}' },
      getNext: () => FINISH_STEP_ID,
    },
    location: {
      step: { type: 'form', data_schema: [{ name: 'location', required: true, selector: { location: {} } }] },
    },
    legacy: { step: { type: 'abort', reason: 'unsupported_model' } },
  },
  texts: {
    'step.method.title': 'Connect {name}',
    'step.method.description': 'Choose how your hub gets access to the bridge.',
    'step.method.menu_options.link': 'Press the link button',
    'step.method.menu_options.manual': 'Enter its address',
    'step.method.menu_options.account': 'Sign in to an account',
    'step.method.menu_options.location': 'Find it on a map',
    'step.method.menu_options.legacy': 'Use a round bridge',
    'step.manual.title': 'Bridge address',
    'step.manual.description': 'You can find it in your router, under **Connected devices**.',
    'step.manual.data.host': 'Host',
    'step.manual.data.port': 'Port',
    'step.manual.data.api_key': 'API key',
    'step.manual.data_description.host': 'The host name or IP address of the bridge.',
    'step.manual.sections.advanced.name': 'Advanced',
    'step.manual.sections.advanced.data.import_scenes': 'Import scenes',
    'step.manual.sections.advanced.data.updates': 'Updates',
    'progress.wait_for_button': 'Press the round button on top of {name}.',
    'error.cannot_connect': 'The bridge did not answer at that address.',
    'abort.unsupported_model': 'This model is too old to be connected.',
  },
};

const CAST_FLOW: FlowDefinition = {
  handler: 'cast',
  steps: { confirm: { step: { type: 'form', data_schema: [] }, getNext: () => FINISH_STEP_ID } },
  texts: {
    'step.confirm.title': 'Add {name}?',
    'step.confirm.description': 'Your hub can then play music and alerts on it.',
  },
};

export const FLOW_DEFINITIONS = [PAIRING_FLOW, BRIDGE_FLOW, CAST_FLOW];

/** What the hub has discovered when it starts. */
export const INITIAL_DISCOVERIES = [
  { definition: CAST_FLOW, name: 'Study speaker' },
  { definition: BRIDGE_FLOW, name: 'Hue Bridge' },
];

export const INTEGRATION_NAMES: Record<string, string> = {
  bluetooth: 'Bluetooth',
  cast: 'Google Cast',
  companion_test: 'Companion test',
  esphome: 'ESPHome',
  homekit_controller: 'HomeKit Device',
  hue: 'Philips Hue',
  matter: 'Matter',
  mobile_app: 'Mobile App',
  reolink: 'Reolink',
  thread: 'Thread',
  zha: 'Zigbee Home Automation',
  zwave_js: 'Z-Wave',
};
