import NetInfo from '@react-native-community/netinfo'

// Left on, NetInfo asks a Google server every minute whether the internet can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const network = {
  isConnected: async () => (await NetInfo.refresh()).isConnected,
}
