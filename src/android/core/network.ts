import { CompanionCore } from '../../../modules/companion-core';
import { createObservableValue } from '../../common/observable-value';
import type { NetworkState, Observable } from '../../platform/core';

function isSameNetworkState(first: NetworkState, second: NetworkState): boolean {
  return first.networkId === second.networkId && first.type === second.type && first.ssid === second.ssid;
}

export function observeNetwork(isForeground: Observable<boolean>): Observable<NetworkState> {
  const network = createObservableValue(CompanionCore.getNetworkState());

  function refreshState(): void {
    const state = CompanionCore.getNetworkState();
    if (!isSameNetworkState(state, network.get())) network.set(state);
  }

  CompanionCore.addListener('onNetworkChange', refreshState);
  // A command or a timer can resume a frozen process before the network callbacks that it missed are delivered.
  CompanionCore.addListener('onCommand', refreshState);
  CompanionCore.addListener('onTimer', refreshState);
  // No callback reports that the SSID became readable, but a permission prompt ends with a resumed Activity.
  isForeground.subscribe(() => {
    if (isForeground.get()) refreshState();
  });
  return network;
}
