/** In a browser Skia draws through CanvasKit and WebGL, which have to be there before the chart's code runs. */
export async function loadChart() {
  if (!document.createElement('canvas').getContext('webgl2')) throw new Error('This browser has no WebGL.');
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file: string) => `/${file}` });
  return import('./chart');
}
