import { useRef, useState } from 'react';

import { createFileName } from '@/src/domain/export/createFileName';
import type { ExportFormat } from '@/src/domain/export/exportFormats';
import type { Project } from '@/src/domain/records/types';
import { waitForNextFrame } from '@/src/services/display/waitForNextFrame';

import { useExclusiveAction } from './useExclusiveAction';
import { useRepository } from './useRepository';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** A faster export shows no progress, which would only flash. */
const PROGRESS_INTERVAL_MS = 150;

interface ProjectExport {
  exportProject(project: Project, format: ExportFormat): Promise<void>;
  cancelExport(): void;
  /** From 0 to 1 during a slow export, otherwise null. */
  progress: number | null;
}

export function useProjectExport(): ProjectExport {
  const repository = useRepository();
  const { fileSharer } = useServices();
  const { runWithErrorToast } = useToast();
  const [progress, setProgress] = useState<number | null>(null);
  const isCancelled = useRef(false);

  /** Resolves to null when the user cancels. */
  async function formatChunks(project: Project, format: ExportFormat): Promise<string[] | null> {
    const chunks: string[] = [];
    let completedRatio = 0;
    isCancelled.current = false;
    const timer = setInterval(() => setProgress(completedRatio), PROGRESS_INTERVAL_MS);
    try {
      const records = await repository.loadProjectRecords(project.id);
      const exportDocument = format.createDocument(records, project.name);
      for (const formatPart of exportDocument) {
        chunks.push(formatPart());
        completedRatio = chunks.length / exportDocument.length;
        await waitForNextFrame();
        if (isCancelled.current) return null;
      }
      return chunks;
    } finally {
      clearInterval(timer);
      setProgress(null);
    }
  }

  const [exportProject] = useExclusiveAction((project: Project, format: ExportFormat) =>
    runWithErrorToast('Couldn’t export. Check your free storage and try again.', async () => {
      const chunks = await formatChunks(project, format);
      if (!chunks) return;
      const fileName = createFileName(project.name, format, new Date());
      await fileSharer.shareFile({ fileName, mimeType: format.mimeType, encoding: 'utf8', chunks });
    }),
  );

  function cancelExport(): void {
    isCancelled.current = true;
  }

  return { exportProject, cancelExport, progress };
}
