import { useState } from 'react';

import { EXPORT_FORMATS } from '@/src/domain/export/exportFormats';
import type { ProjectSummary } from '@/src/domain/records/types';
import { useProjectExport } from '@/src/hooks/useProjectExport';

import { CsvFilesSheet } from './CsvFilesSheet';
import { ExportProgressDialog } from './ExportProgressDialog';
import { ProjectMenuSheet } from './ProjectMenuSheet';
import { ProjectNameSheet } from './ProjectNameSheet';

type OpenSheet =
  | { type: 'name'; project?: ProjectSummary }
  | { type: 'menu' | 'csvFiles'; project: ProjectSummary };

/** Returns functions that open the sheets of the project screens, and `sheets` to render. */
export function useProjectSheets() {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { exportProject, cancelExport, progress } = useProjectExport();

  function closeSheet(): void {
    setSheet(null);
  }

  function exportCsv(project: ProjectSummary): void {
    const hasShots = project.shotCount > 0;
    if (hasShots && project.measurementCount > 0) return setSheet({ type: 'csvFiles', project });
    closeSheet();
    void exportProject(project, EXPORT_FORMATS[hasShots ? 'traverseCsv' : 'measurementsCsv']);
  }

  const sheets = (
    <>
      {sheet?.type === 'name' && (
        <ProjectNameSheet project={sheet.project} onSaved={closeSheet} onClose={closeSheet} />
      )}
      {sheet?.type === 'menu' && (
        <ProjectMenuSheet
          project={sheet.project}
          onRename={() => setSheet({ type: 'name', project: sheet.project })}
          onExportCsv={() => exportCsv(sheet.project)}
          onExport={(format) => {
            closeSheet();
            void exportProject(sheet.project, format);
          }}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'csvFiles' && (
        <CsvFilesSheet
          project={sheet.project}
          onExport={(format) => exportProject(sheet.project, format)}
          onClose={closeSheet}
        />
      )}
      {progress !== null && <ExportProgressDialog progress={progress} onCancel={cancelExport} />}
    </>
  );

  return {
    sheets,
    exportCsv,
    openNewProjectSheet: () => setSheet({ type: 'name' }),
    openProjectMenu: (project: ProjectSummary) => setSheet({ type: 'menu', project }),
  };
}
