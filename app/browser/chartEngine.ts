import type { CanvasKit, CanvasKitInitOptions } from 'canvaskit-wasm';
import scriptUrl from 'canvaskit-wasm/bin/full/canvaskit.js?url';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { ChartEngine } from '../src/types/adapters';

/** Defined by the script at `scriptUrl`. */
declare const CanvasKitInit: (options: CanvasKitInitOptions) => Promise<CanvasKit>;

function loadScript(url: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = () => resolve();
    script.onerror = () => reject(new Error(`Script failed to load from url=${url}`));
    document.head.append(script);
  });
}

// Cached, because a browser allows only a few live WebGL contexts.
let hasWebGl: boolean | undefined;

export const chartEngine: ChartEngine = {
  isSupported() {
    hasWebGl ??= document.createElement('canvas').getContext('webgl') !== null;
    return hasWebGl;
  },

  /** Skia's browser build reads the CanvasKit global at the moment it is imported. */
  async loadEngine() {
    await loadScript(scriptUrl);
    Object.assign(globalThis, { CanvasKit: await CanvasKitInit({ locateFile: () => wasmUrl }) });
  },
};
