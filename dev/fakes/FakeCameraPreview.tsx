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
}: CameraPreviewProps & { environment: FakeEnvironment }): ReactNode {
  const { fileStore, getCameraPictureUri } = environment;
  const [pictureUri, setPictureUri] = useState("");
  const showPicture = useEffectEvent((uri: string) => {
    setPictureUri(uri);
    onReady();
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

  if (!pictureUri) return null;
  const transform = [{ scale: 1 + 4 * zoom }, { scaleX: facing === "front" ? -1 : 1 }];
  return <Image source={{ uri: pictureUri }} style={[StyleSheet.absoluteFill, { transform }]} />;
}
