import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

// The reachability probe would call a third party's URL, so only `isConnected` is used.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const useConnectivityStore = create(() => ({ isOnline: true }));

NetInfo.addEventListener(({ isConnected }) => {
  useConnectivityStore.setState({ isOnline: isConnected !== false });
});

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}
