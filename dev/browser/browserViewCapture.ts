import { viewCapture } from "../../apps/mobile/src/native/sharing";
import type { ViewCapture } from "../../apps/mobile/src/services/sharing";

/** In a browser view-shot copies the page into a frame, where `file-server.js` serves no image. */
export const browserViewCapture: ViewCapture = {
  captureView(viewRef) {
    for (const image of document.querySelectorAll(`img[src^="${location.origin}/files/"]`))
      image.setAttribute("data-html2canvas-ignore", "true");
    return viewCapture.captureView(viewRef);
  },
};
