import { compileTemplate } from './template';

const VARIABLES = { trigger: { json: { message: 'Wet', data: { tag: 'leak' } } } };

it.each([
  ['plain', 'plain'],
  ['Alert: {{ trigger.json.message }}', 'Alert: Wet'],
  ["{{ trigger.json['data'].tag ~ '!' }}", 'leak!'],
  ["{{ trigger.json.title | default('Untitled') }}", 'Untitled'],
  [
    "{{ {'title': trigger.json.get('title'), 'data': trigger.json.data} | to_json }}",
    '{"title":null,"data":{"tag":"leak"}}',
  ],
])('renders %s', (template, expectedText) => {
  expect(compileTemplate(template)(VARIABLES)).toBe(expectedText);
});

it('fails when to_json meets a missing key', () => {
  const render = compileTemplate("{{ {'title': trigger.json.title} | to_json }}");

  expect(() => render(VARIABLES)).toThrow('"title" is undefined');
});

it.each(['{{ trigger | upper }}', '{% set name = 1 %}', "{{ {'key': trigger }}"])(
  'refuses to compile %s',
  (template) => {
    expect(() => compileTemplate(template)).toThrow('The fake hub does not support');
  },
);
