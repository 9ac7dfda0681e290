export const capture = {
  shutter: "Take photo",
  library: "Choose from library",
  flip: "Flip camera",
  flash: {
    off: "Flash off",
    auto: "Flash auto",
    on: "Flash on",
  },
  cameraDeniedTitle: "The camera is off for Oftmet",
  cameraDeniedMessage:
    "You can still log an encounter from a photo you already have, or allow the camera in Settings.",
  cameraErrorTitle: "The camera didn’t start",
  cameraErrorMessage: "Another app may be using it. You can still choose a photo you already have.",
  libraryDeniedTitle: "Photo access is off",
  libraryDeniedMessage:
    "Oftmet reads only the photos you choose, and they stay on this phone. Allow photo access in Settings to bring one in.",
  mediaLocationDeniedTitle: "Places will be missing",
  mediaLocationDeniedMessage:
    "Without photo access, Android hides where each photo was taken. Allow it in Settings to keep the places, or add them yourself later.",
  pickWithoutLocation: "Continue without places",
  duplicateTitle: "You already have this photo",
  duplicateMessage: "It’s in your journal or waiting in the Darkroom, so it wasn’t imported again.",
};
