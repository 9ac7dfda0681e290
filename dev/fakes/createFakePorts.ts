import { DomainError } from "@oftmet/domain";
import type { Ports } from "@oftmet/use-cases";
import { createFakeCutout } from "./createFakeCutout";
import { createFakeGeocoder } from "./createFakeGeocoder";
import { type FakeEnvironment, waitForever } from "./fakeEnvironment";

type RealPorts = Pick<
  Ports,
  "clock" | "hashBytes" | "imageEncoder" | "openSqlConnection" | "reportError"
>;

/** Completes `realPorts` with fakes that follow `environment.settings`. */
export function createFakePorts(environment: FakeEnvironment, realPorts: RealPorts): Ports {
  const { fileStore, outputs, settings } = environment;
  return {
    ...realPorts,
    fileStore,
    createId: () => crypto.randomUUID(),
    cutout: createFakeCutout(environment),
    geocoder: createFakeGeocoder(environment),
    getLocaleTag: () => settings.localeTag,

    async openSqlConnection() {
      if (settings.database === "unavailable")
        throw new Error('settings.database is "unavailable"');
      const connection = await realPorts.openSqlConnection();
      return {
        ...connection,
        selectRows(sql, parameters) {
          if (settings.query === "reject")
            return Promise.reject(new Error('settings.query is "reject"'));
          return settings.query === "hang" ? waitForever() : connection.selectRows(sql, parameters);
        },
      };
    },

    locationProvider: {
      async getCurrentPosition() {
        const isPermitted = ["granted", "approximate"].includes(settings.locationPermission);
        if (!isPermitted || settings.locationService === "off") return null;
        return settings.locationService === "hang" ? waitForever() : settings.position;
      },
    },

    photoLibrary: {
      async saveImage(uri) {
        if (settings.photoLibraryPermission === "denied")
          throw new DomainError("photoLibraryDenied", 'photoLibraryPermission is "denied"');
        outputs.savedImages.push(await fileStore.readBytes(uri));
      },
    },
  };
}
