import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

/** Skia's browser build reads the CanvasKit global at the moment it is imported. */
export async function loadChartEngine(): Promise<void> {
  const { default: initCanvasKit } = await import('canvaskit-wasm/full');
  Object.assign(globalThis, { CanvasKit: await initCanvasKit({ locateFile: () => wasmUrl }) });
}
