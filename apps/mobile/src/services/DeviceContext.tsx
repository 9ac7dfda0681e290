import { type Ports, resolveDocumentUri } from "@oftmet/use-cases";
import { createContext, type ReactNode } from "react";
import type { DeviceServices, Services } from "./Services";
import { useRequiredContext } from "./useRequiredContext";

interface DeviceContextValue extends DeviceServices, Pick<Ports, "clock" | "reportError"> {
  /** Converts a row's relative media path to a URI that an image can load. */
  resolveMediaUri: (path: string) => string;
}

const DeviceContext = createContext<DeviceContextValue | null>(null);

export function DeviceProvider({
  services: { device, ports },
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const value: DeviceContextValue = {
    ...device,
    clock: ports.clock,
    reportError: ports.reportError,
    resolveMediaUri: (path) => resolveDocumentUri(ports.fileStore, path),
  };
  return <DeviceContext value={value}>{children}</DeviceContext>;
}

export function useDevice(): DeviceContextValue {
  return useRequiredContext(DeviceContext, "DeviceProvider");
}
