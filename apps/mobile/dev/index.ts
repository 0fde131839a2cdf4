import '@expo/metro-runtime';
// Installs the loader that import() needs.
import 'expo';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

import { isDesktopWindow, renderDesktopFrame } from './desktop-frame';
import './phone-defaults.css';

async function startPreview() {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  // Skia reads the CanvasKit global when it is imported, so the app is imported after it loads.
  const { renderPreviewApp } = await import('./preview-app');
  await renderPreviewApp();
}

if (isDesktopWindow()) renderDesktopFrame();
else void startPreview();
