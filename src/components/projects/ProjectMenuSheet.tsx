import { EXPORT_FORMATS, type ExportFormat } from '@/src/domain/export/exportFormats';
import { getRecordCount } from '@/src/domain/format/formatProject';
import type { ProjectSummary } from '@/src/domain/records/types';
import { useProjectActions } from '@/src/hooks/useProjectActions';

import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface ProjectMenuSheetProps {
  project: ProjectSummary;
  onRename(): void;
  onExportCsv(): void;
  onExport(format: ExportFormat): void;
  onClose(): void;
}

export function ProjectMenuSheet({
  project,
  onRename,
  onExportCsv,
  onExport,
  onClose,
}: ProjectMenuSheetProps) {
  const { activateProject, deleteProject } = useProjectActions();

  function runAction(action: (project: ProjectSummary) => Promise<unknown>): void {
    onClose();
    void action(project);
  }

  return (
    <Sheet title={project.name} onClose={onClose}>
      <ListCard>
        {!project.isActive && (
          <ListRow
            icon="checkmark-circle-outline"
            title="Set as active"
            description="New captures go here"
            onPress={() => runAction(activateProject)}
          />
        )}
        <ListRow icon="create-outline" title="Rename" onPress={onRename} />
      </ListCard>
      {getRecordCount(project) > 0 && (
        <ListCard>
          <ListRow
            icon="grid-outline"
            title="Export CSV"
            description="For spreadsheets"
            onPress={onExportCsv}
          />
          <ListRow
            icon="layers-outline"
            title="Export GeoJSON"
            description="For QGIS and other GIS"
            onPress={() => onExport(EXPORT_FORMATS.geoJson)}
          />
          <ListRow
            icon="earth-outline"
            title="Export KML"
            description="For Google Earth"
            onPress={() => onExport(EXPORT_FORMATS.kml)}
          />
        </ListCard>
      )}
      <ListCard>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete project"
          onPress={() => runAction(deleteProject)}
        />
      </ListCard>
    </Sheet>
  );
}
