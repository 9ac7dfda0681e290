import { Camera } from "expo-camera";
import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { Permissions } from "../services/permissions";
import { parsePermissionResponse } from "./parsePermissionResponse";

const STATUS_READERS = {
  camera: Camera.getCameraPermissionsAsync,
  location: getForegroundPermissionsAsync,
};
const ACCESS_REQUESTERS = {
  camera: Camera.requestCameraPermissionsAsync,
  location: requestForegroundPermissionsAsync,
};

export const permissions: Permissions = {
  getStatus: async (kind) => parsePermissionResponse(await STATUS_READERS[kind]()),
  requestAccess: async (kind) => parsePermissionResponse(await ACCESS_REQUESTERS[kind]()),
  isLocationServiceEnabled: hasServicesEnabledAsync,
};
