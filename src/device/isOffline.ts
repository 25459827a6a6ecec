import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

/** True only when the system says that there is no network. */
export const isOffline = (): Promise<boolean> =>
  getNetworkStateAsync().then(
    ({ type }) => type === NetworkStateType.NONE,
    () => false,
  );
