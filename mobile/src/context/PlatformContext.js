import { createContext, useContext } from "react";

const PlatformContext = createContext(null);

export function PlatformProvider({ platform, children }) {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

/** Returns the adapters that the entry point passed to createApp. */
export function usePlatform() {
  return useContext(PlatformContext);
}
