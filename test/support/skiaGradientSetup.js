// Skia's Jest environment loads CanvasKit outside the test's realm, where a gradient's colors fail
// `instanceof Array`. Each gradient factory therefore gets them in an array of its own realm.
const { Matrix, Shader } = globalThis.CanvasKit;
const CanvasKitArray = Matrix.identity().constructor;

for (const name of ["MakeLinearGradient", "MakeRadialGradient", "MakeSweepGradient"]) {
  const createGradient = Shader[name];
  Shader[name] = (...parameters) =>
    createGradient(
      ...parameters.map((value) => (Array.isArray(value) ? CanvasKitArray.from(value) : value)),
    );
}
