import { CommandError } from '../core/errors';
import { isJsonObject, type JsonObject } from '../core/values';

type Expression = (variables: JsonObject) => unknown;

const TOKEN_PATTERN = /'[^']*'|"[^"]*"|\w+|\S/g;
const CONSTANTS = new Map<string, unknown>([
  ['none', null],
  ['true', true],
  ['false', false],
]);

function getProperty(value: unknown, key: unknown): unknown {
  return isJsonObject(value) ? value[String(key)] : undefined;
}

function formatValue(value: unknown): string {
  return value === null ? 'None' : String(value ?? '');
}

/** Like the real filter, this fails on an undefined value, such as a key that the payload lacks. */
function serializeJson(value: unknown): string {
  return JSON.stringify(value, (key, item: unknown) => {
    if (item === undefined) throw new CommandError('home_assistant_error', `to_json: "${key}" is undefined`);
    return item;
  });
}

/** Parses a subset of Jinja: variables, strings, constants, dictionaries, `.get`, `~`, `default` and `to_json`. */
class ExpressionParser {
  private readonly source: string;
  private readonly tokens: string[];

  constructor(source: string) {
    this.source = source;
    this.tokens = source.match(TOKEN_PATTERN) ?? [];
  }

  parse(): Expression {
    const expression = this.parseConcatenation();
    if (this.tokens.length > 0) throw this.createError(this.tokens[0]);
    return expression;
  }

  private parseConcatenation(): Expression {
    const left = this.parseOperand();
    if (!this.acceptToken('~')) return left;
    const right = this.parseConcatenation();
    return (variables) => formatValue(left(variables)) + formatValue(right(variables));
  }

  private parseOperand(): Expression {
    let expression = this.parsePrimary();
    for (;;) {
      if (this.acceptToken('.')) expression = this.parseMember(expression);
      else if (this.acceptToken('[')) expression = this.parseSubscript(expression);
      else if (this.acceptToken('|')) expression = this.parseFilter(expression);
      else return expression;
    }
  }

  private parsePrimary(): Expression {
    if (this.acceptToken('{')) return this.parseDictionary();
    if (this.acceptToken('(')) {
      const expression = this.parseConcatenation();
      this.requireToken(')');
      return expression;
    }
    const token = this.tokens.shift() ?? '';
    if (/^['"]/.test(token)) return () => token.slice(1, -1);
    if (CONSTANTS.has(token.toLowerCase())) return () => CONSTANTS.get(token.toLowerCase());
    if (!/^[a-z_]/i.test(token)) throw this.createError(token);
    return (variables) => variables[token];
  }

  private parseDictionary(): Expression {
    const entries = this.parseList('}', () => {
      const key = this.parsePrimary();
      this.requireToken(':');
      return { key, value: this.parseConcatenation() };
    });
    return (variables) => Object.fromEntries(entries.map(({ key, value }) => [key(variables), value(variables)]));
  }

  private parseMember(object: Expression): Expression {
    const name = this.tokens.shift();
    if (name !== 'get') return (variables) => getProperty(object(variables), name);
    const [key, fallback] = this.parseArguments();
    return (variables) => getProperty(object(variables), key?.(variables)) ?? fallback?.(variables) ?? null;
  }

  private parseSubscript(object: Expression): Expression {
    const key = this.parseConcatenation();
    this.requireToken(']');
    return (variables) => getProperty(object(variables), key(variables));
  }

  private parseFilter(input: Expression): Expression {
    const name = this.tokens.shift();
    if (name === 'to_json' || name === 'tojson') return (variables) => serializeJson(input(variables));
    if (name !== 'default') throw this.createError(name);
    const [fallback] = this.parseArguments();
    return (variables) => {
      const value = input(variables);
      return value === undefined ? fallback?.(variables) : value;
    };
  }

  private parseArguments(): Expression[] {
    this.requireToken('(');
    return this.parseList(')', () => this.parseConcatenation());
  }

  private parseList<Item>(closingToken: string, parseItem: () => Item): Item[] {
    const items: Item[] = [];
    while (!this.acceptToken(closingToken)) {
      items.push(parseItem());
      if (this.tokens[0] !== closingToken) this.requireToken(',');
    }
    return items;
  }

  private acceptToken(token: string): boolean {
    const isNext = this.tokens[0] === token;
    if (isNext) this.tokens.shift();
    return isNext;
  }

  private requireToken(token: string): void {
    if (!this.acceptToken(token)) throw this.createError(this.tokens[0]);
  }

  private createError(token: string | undefined): CommandError {
    return new CommandError('invalid_format', `The fake hub does not support "${token}" in {{${this.source}}}`);
  }
}

/** Throws a `CommandError` when `template` is outside the supported subset. */
export function compileTemplate(template: string): (variables: JsonObject) => string {
  if (template.includes('{%')) {
    throw new CommandError('invalid_format', `The fake hub does not support the statements in ${template}`);
  }
  // Splitting on a capture group alternates between text and expressions.
  const parts = template
    .split(/\{\{(.*?)\s\}\}/s)
    .map((part, index): Expression => (index % 2 === 0 ? () => part : new ExpressionParser(part).parse()));
  return (variables) =>
    parts
      .map((part) => formatValue(part(variables)))
      .join('')
      .trim();
}
