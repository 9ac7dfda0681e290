import {
  decodeImage,
  encodePng,
  renderImage,
  runWithResources,
  type SkiaApi,
} from "@oftmet/graphics";
import type { Cutout } from "@oftmet/use-cases";
import { createCutout } from "../../apps/mobile/src/native/createCutout";
import { ClipOp } from "../../packages/graphics/src/skia";
import { type FakeEnvironment, waitForever } from "./fakeEnvironment";

function cutEllipse(skia: SkiaApi, photoBytes: Uint8Array): Uint8Array {
  return runWithResources((trackResource) => {
    const photo = trackResource(decodeImage(skia, photoBytes));
    const width = Math.ceil(photo.width() * 0.7);
    const height = Math.ceil(photo.height() * 0.7);
    const subject = renderImage(skia, { width, height }, (canvas) => {
      const ellipse = { rect: { x: 0, y: 0, width, height }, rx: width / 2, ry: height / 2 };
      canvas.clipRRect(ellipse, ClipOp.Intersect, true);
      canvas.drawImage(photo, (width - photo.width()) / 2, (height - photo.height()) / 2);
    });
    return encodePng(trackResource(subject));
  });
}

/** Replaces only the segmentation, so a resolved cutout has the real border. */
export function createFakeCutout(environment: FakeEnvironment): Cutout {
  const { fileStore, settings, skia } = environment;
  return createCutout({
    createId: () => crypto.randomUUID(),
    fileStore,
    skia,
    waitUntilIdle: () => Promise.resolve(),
    async extractSubject(photoUri) {
      if (settings.cutout === "hang") return waitForever();
      if (settings.cutout === "reject") throw new Error('settings.cutout is "reject"');
      if (environment.cutoutSubjectUri) return fileStore.readBytes(environment.cutoutSubjectUri);
      return cutEllipse(skia, await fileStore.readBytes(photoUri));
    },
  });
}
