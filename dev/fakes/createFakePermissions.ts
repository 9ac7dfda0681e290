import type { Permissions } from "../../apps/mobile/src/services/permissions";
import type { FakeEnvironment } from "./fakeEnvironment";

export function createFakePermissions({ settings }: FakeEnvironment): Permissions {
  return {
    getStatus: async (kind) => settings[`${kind}Permission`],
    async requestAccess(kind) {
      const key = `${kind}Permission` as const;
      if (settings[key] === "undetermined") settings[key] = settings.promptResponse;
      return settings[key];
    },
    isLocationServiceEnabled: async () => settings.locationService !== "off",
  };
}
