import type { HubUser } from '../auth/users';
import { CommandError } from './errors';
import type { Context } from './event-bus';
import type { JsonObject } from './values';

export interface ServiceCall {
  domain: string;
  service: string;
  /** The service data, with the target's keys merged in. */
  data: JsonObject;
  /** Undefined when the hub itself calls. */
  user: HubUser | undefined;
  context: Context;
}

/** Returns the service response, if any, or throws a `CommandError`. `resolveTargets` gives the call's entities. */
export type ServiceHandler = (call: ServiceCall) => unknown;

export class ServiceRegistry {
  private readonly domains = new Map<string, Map<string, { handler: ServiceHandler; description: unknown }>>();

  /** Adds a service, or replaces its handler. */
  add(domain: string, service: string, handler: ServiceHandler, description?: unknown): void {
    const services = this.domains.get(domain) ?? new Map();
    services.set(service, {
      handler,
      description: description ?? services.get(service)?.description ?? { fields: {} },
    });
    this.domains.set(domain, services);
  }

  remove(domain: string, service: string): void {
    this.domains.get(domain)?.delete(service);
  }

  has(domain: string, service: string): boolean {
    return this.domains.get(domain)?.has(service) ?? false;
  }

  async call(call: ServiceCall): Promise<unknown> {
    const entry = this.domains.get(call.domain)?.get(call.service);
    if (!entry) throw new CommandError('not_found', `Service ${call.domain}.${call.service} not found.`);
    return entry.handler(call);
  }

  /** The result of `get_services`. */
  getDescriptions(): JsonObject {
    return Object.fromEntries(
      [...this.domains].map(([domain, services]) => [
        domain,
        Object.fromEntries([...services].map(([service, { description }]) => [service, description])),
      ]),
    );
  }
}
