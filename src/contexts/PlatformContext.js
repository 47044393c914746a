import { createContext, use } from "react";

export const PlatformContext = createContext(null);

export function usePlatform() {
  return use(PlatformContext);
}
