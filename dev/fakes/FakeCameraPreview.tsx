import { Image } from "expo-image";
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { StyleSheet } from "react-native";
import type { CameraPreviewProps } from "../../apps/mobile/src/services/cameraPreview";
import type { FakeEnvironment } from "./fakeEnvironment";

export function FakeCameraPreview({
  environment,
  ref,
  facing,
  zoom,
  onReady,
  onError,
}: CameraPreviewProps & { environment: FakeEnvironment }): ReactNode {
  const { fileStore, getCameraPictureUri, settings } = environment;
  const [pictureUri, setPictureUri] = useState("");
  const showPicture = useEffectEvent((uri: string) => {
    setPictureUri(uri);
    if (settings.camera === "error") onError();
    else onReady();
  });

  useEffect(() => {
    void getCameraPictureUri().then((uri) => showPicture(uri));
  }, [getCameraPictureUri]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const uri = `${fileStore.cacheDirectoryUri}camera/${crypto.randomUUID()}.jpg`;
      await fileStore.copyFile(pictureUri, uri);
      return uri;
    },
  }));

  if (settings.camera === "throw") throw new Error('settings.camera is "throw"');
  if (!pictureUri) return null;
  const transform = [{ scale: 1 + 4 * zoom }, { scaleX: facing === "front" ? -1 : 1 }];
  return <Image source={{ uri: pictureUri }} style={[StyleSheet.absoluteFill, { transform }]} />;
}
