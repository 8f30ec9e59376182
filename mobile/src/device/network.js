import NetInfo from "@react-native-community/netinfo";

// Left alone, NetInfo polls a third party to test the connection. Our own calls show whether the server is in reach.
NetInfo.configure({ reachabilityShouldRun: () => false });

export default {
  // The listener hears the present state too. That is null while the system does not know, when a call is worth trying.
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
};
