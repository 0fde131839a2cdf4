/** A phone frees a canvas's surface when it unmounts. Skia's web build keeps its WebGL context. */
export function installSurfaceRelease(): void {
  const getContext = CanvasKit.GetWebGLContext.bind(CanvasKit);

  CanvasKit.GetWebGLContext = (canvas, options) => {
    const handle = getContext(canvas, options);
    canvas.addEventListener('webglcontextlost', () => CanvasKit.deleteContext(handle));
    return handle;
  };
}
