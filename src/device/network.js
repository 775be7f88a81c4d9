import NetInfo from '@react-native-community/netinfo';

// "Online" means that our own API answers. NetInfo's default asks Google.
// The listener also hears whether the phone has a network at all.
export function createNetwork(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/ping`,
    reachabilityRequestTimeout: 10_000,
    useNativeReachability: false,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(
          isConnected === false ? false : (isInternetReachable ?? null),
          isConnected,
        ),
      ),
  };
}
