import type { WatchNode } from '../../platform/watch';
import type { StatusText } from './status-row';

/** Describes the most usable of `nodes`. */
export function describeWatchStatus(nodes: readonly WatchNode[] | null): StatusText {
  if (!nodes) {
    const subtitle = "Pair a Wear OS watch with its maker's app first. It needs Google Play services.";
    return { title: 'No watch paired', subtitle, isConnected: false };
  }
  const node = nodes.find(({ isNearby, hasApp }) => isNearby && hasApp) ?? nodes.find(({ isNearby }) => isNearby);
  if (node?.hasApp) return { title: node.name, subtitle: 'Connected', isConnected: true };
  if (node) return { title: node.name, subtitle: 'Connected, but the watch app is not installed', isConnected: false };
  const [distantNode] = nodes;
  if (distantNode) return { title: distantNode.name, subtitle: 'Not nearby, so nothing is sent', isConnected: false };
  return { title: 'No watch connected', subtitle: 'Keep your watch nearby, with Bluetooth on.', isConnected: false };
}
