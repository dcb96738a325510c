import { CompanionCore } from '../../../modules/companion-core';
import type { NetworkState, Observable } from '../../platform/core';
import { createObservable } from './observable';

function isSameNetworkState(first: NetworkState, second: NetworkState): boolean {
  return first.networkId === second.networkId && first.type === second.type && first.ssid === second.ssid;
}

export function observeNetwork(isForeground: Observable<boolean>): Observable<NetworkState> {
  const network = createObservable(CompanionCore.getNetworkState(), isSameNetworkState);
  const refreshState = (): void => network.set(CompanionCore.getNetworkState());

  CompanionCore.addListener('onNetworkChange', refreshState);
  // A command can resume a frozen process before the network callbacks that it missed are delivered.
  CompanionCore.addListener('onCommand', refreshState);
  // No callback reports that the SSID became readable, but a permission prompt ends with a resumed Activity.
  isForeground.subscribe(() => {
    if (isForeground.get()) refreshState();
  });
  return network;
}
