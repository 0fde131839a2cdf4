import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { NetworkStatus } from '@starwend/core';

export function createNetworkStatus(): NetworkStatus {
  // By default, NetInfo polls a third party's URL to check that the internet is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOnline() {
      // `isConnected` is also false while the type is unknown, when a request may well succeed.
      const { type } = await NetInfo.refresh();
      return type !== NetInfoStateType.none;
    },
  };
}
