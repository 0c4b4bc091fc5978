import { useState } from 'react';
import type { View } from 'react-native';

import { createFileName } from '@/src/domain/export/createFileName';
import { waitForNextFrame } from '@/src/services/display/waitForNextFrame';

import { useExclusiveAction } from '../useExclusiveAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

export const IMAGE_SIZE_PX = 2048;

const FILE_TYPE = { subject: 'stereonet', extension: 'png' };

interface ImageExport {
  exportImage(): void;
  isExporting: boolean;
  /** While this is set, the screen mounts the image view and passes it here after its layout. */
  viewRequest: { resolve(view: View): void } | null;
}

export function useImageExport(projectName: string): ImageExport {
  const { viewRasterizer, fileSharer } = useServices();
  const { runWithErrorToast } = useToast();
  const [viewRequest, setViewRequest] = useState<ImageExport['viewRequest']>(null);

  async function renderPng(): Promise<string> {
    try {
      const view = await new Promise<View>((resolve) => setViewRequest({ resolve }));
      // The native view is mounted in the frame after its layout, and drawn in the next.
      await waitForNextFrame();
      await waitForNextFrame();
      return await viewRasterizer.capturePng(view, IMAGE_SIZE_PX);
    } finally {
      setViewRequest(null);
    }
  }

  const [exportImage, isExporting] = useExclusiveAction(() =>
    runWithErrorToast(
      'Couldn’t export the image. Check your free storage and try again.',
      async () =>
        fileSharer.shareFile({
          fileName: createFileName(projectName, FILE_TYPE, new Date()),
          mimeType: 'image/png',
          encoding: 'base64',
          chunks: [await renderPng()],
        }),
    ),
  );

  return { exportImage, isExporting, viewRequest };
}
