import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';
import type { Connection } from '@/domain/audio/download';

// Whether the internet is reachable is left aside: the audio backend may be on the local network.
function connectionOf({ isConnected, type }: NetworkState): Connection {
  if (!isConnected) return 'offline';
  return type === NetworkStateType.CELLULAR ? 'mobile' : 'unmetered';
}

export const network = {
  connection: async (): Promise<Connection> => connectionOf(await getNetworkStateAsync()),
  /** Gives the way to stop watching. */
  watch: (onChange: (connection: Connection) => void): (() => void) => {
    const subscription = addNetworkStateListener((state) => onChange(connectionOf(state)));
    return () => subscription.remove();
  },
};
