import { beforeEach, expect, it, vi } from "vitest";
import { photoPicker } from "./photoPicker";

const mocks = vi.hoisted(() => ({
  Platform: { OS: "android", Version: 35 },
  PermissionsAndroid: { check: vi.fn(), request: vi.fn() },
  deleteDirectory: vi.fn(),
  getDocumentAsync: vi.fn(),
  getPendingResultAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
}));

vi.mock("react-native", () => mocks);
vi.mock("expo-document-picker", () => mocks);
vi.mock("expo-image-picker", () => ({
  ...mocks,
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
}));
vi.mock("expo-file-system", () => ({
  Paths: {},
  Directory: class {
    exists = true;
    delete = mocks.deleteDirectory;
  },
}));

const DOCUMENT_URI = "content://com.android.providers.media.documents/document/image%3A7";
const CACHE_URI = "file:///cache/ImagePicker/7.jpeg";

function pickPhotos(): Promise<unknown> {
  return photoPicker.pickPhotos({ allowsMultiple: true });
}

beforeEach(() => {
  vi.resetAllMocks();
  Object.assign(mocks.Platform, { OS: "android", Version: 35 });
  mocks.PermissionsAndroid.check.mockResolvedValue(false);
  mocks.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: DOCUMENT_URI }] });
  mocks.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: CACHE_URI }],
  });
});

it("uses the document picker on Android with media location access", async () => {
  mocks.PermissionsAndroid.check.mockResolvedValue(true);

  expect(await pickPhotos()).toEqual({ status: "picked", uris: [DOCUMENT_URI] });
});

it("uses the image picker on Android without media location access", async () => {
  expect(await pickPhotos()).toEqual({ status: "picked", uris: [CACHE_URI] });
});

it("uses the image picker on iOS", async () => {
  mocks.Platform.OS = "ios";

  expect(await pickPhotos()).toEqual({ status: "picked", uris: [CACHE_URI] });
});

it("reports a cancelled selection", async () => {
  mocks.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos()).toEqual({ status: "cancelled" });
});

it.each([
  ["granted", true],
  ["denied", false],
  ["never_ask_again", false],
])("maps the permission response %s to %s", async (response, expected) => {
  mocks.PermissionsAndroid.request.mockResolvedValue(response);

  expect(await photoPicker.requestMediaLocationAccess()).toBe(expected);
});

it.each([{ OS: "ios" }, { OS: "android", Version: 28 }])(
  "needs no permission on %j",
  async (platform) => {
    Object.assign(mocks.Platform, platform);

    expect(await photoPicker.requestMediaLocationAccess()).toBe(true);
  },
);

it.each([
  [{ canceled: false, assets: [{ uri: CACHE_URI }] }, [CACHE_URI]],
  [{ code: "ERR_FAILED_TO_PICK_MEDIA", message: "" }, []],
  [null, []],
])("recovers the pending result %j as %j", async (pendingResult, expectedUris) => {
  mocks.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await photoPicker.recoverPendingUris()).toEqual(expectedUris);
});

it("deletes stale copies before the pending result is copied", async () => {
  await photoPicker.recoverPendingUris();

  expect(mocks.deleteDirectory).toHaveBeenCalledBefore(mocks.getPendingResultAsync);
});
