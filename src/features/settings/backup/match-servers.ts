import type { Server } from '../../../connection/server';
import type { BackupServer } from './backup-file';
import { listServerUrls } from './export-backup';

/** From the id of a backup's server to the id of a saved one. A server without an entry is skipped. */
export type ServerMapping = ReadonlyMap<string, string>;

type Rule = (source: BackupServer, server: Server) => boolean;

/** Ids change with a reinstall, and two homes can share a default URL or name. The strongest evidence comes first. */
const RULES: Rule[] = [
  (source, server) => source.id === server.id,
  (source, server) => source.name === server.name && listServerUrls(server).some((url) => source.urls.includes(url)),
  (source, server) => listServerUrls(server).some((url) => source.urls.includes(url)),
  (source, server) => source.name === server.name,
];

/** Suggests only pairs that are unambiguous in both directions. The user can change them before the import. */
export function matchServers(sources: readonly BackupServer[], servers: readonly Server[]): ServerMapping {
  const [onlySource] = sources;
  const [onlyServer] = servers;
  if (sources.length === 1 && servers.length === 1 && onlySource && onlyServer) {
    return new Map([[onlySource.id, onlyServer.id]]);
  }
  const mapping = new Map<string, string>();
  for (const isMatch of RULES) {
    const freeSources = sources.filter(({ id }) => !mapping.has(id));
    const freeServers = servers.filter(({ id }) => ![...mapping.values()].includes(id));
    for (const server of freeServers) {
      const [source, ...otherSources] = freeSources.filter((candidate) => isMatch(candidate, server));
      if (!source || otherSources.length > 0) continue;
      if (freeServers.filter((candidate) => isMatch(source, candidate)).length === 1) mapping.set(source.id, server.id);
    }
  }
  return mapping;
}
