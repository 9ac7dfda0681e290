/** Registers a Skia object for disposal, and returns it. */
export type TrackResource = <Resource extends { dispose(): void }>(resource: Resource) => Resource;

function createResourceTracker(): { trackResource: TrackResource; disposeResources: () => void } {
  const resources: { dispose?(): void }[] = [];
  return {
    trackResource(resource) {
      resources.push(resource);
      return resource;
    },
    disposeResources() {
      // The native MaskFilter and ParagraphBuilder lack the `dispose` that their types declare.
      for (const resource of resources.reverse()) resource.dispose?.();
    },
  };
}

/** Disposes every tracked object when `callback` ends, without waiting for the garbage collector. */
export function runWithResources<Result>(
  callback: (trackResource: TrackResource) => Result,
): Result {
  const { trackResource, disposeResources } = createResourceTracker();
  try {
    return callback(trackResource);
  } finally {
    disposeResources();
  }
}

/** Disposes every tracked object when the promise of `callback` settles. */
export async function runWithResourcesAsync<Result>(
  callback: (trackResource: TrackResource) => Promise<Result>,
): Promise<Result> {
  const { trackResource, disposeResources } = createResourceTracker();
  try {
    return await callback(trackResource);
  } finally {
    disposeResources();
  }
}
