import { createContext, use } from "react";

export const DeviceContext = createContext(null);

// The native modules that the entry point handed in.
export function useDevice() {
  return use(DeviceContext);
}
