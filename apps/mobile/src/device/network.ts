import NetInfo from '@react-native-community/netinfo';
import { endpoints, urlOf } from '@roundbook/contract';
import { SERVER_ADDRESS } from '@/api/server-address';

// Left to itself, NetInfo polls an address of Google's.
NetInfo.configure({
  reachabilityUrl: SERVER_ADDRESS + urlOf(endpoints.getHealth, {}),
  reachabilityTest: async (response) => response.status === 200,
});

export function onNetworkChange(listener: () => void): () => void {
  return NetInfo.addEventListener(listener);
}
