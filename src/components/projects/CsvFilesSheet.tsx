import { createFileName } from '@/src/domain/export/createFileName';
import { EXPORT_FORMATS, type ExportFormat } from '@/src/domain/export/exportFormats';
import { formatCount } from '@/src/domain/format/formatCount';
import type { ProjectSummary } from '@/src/domain/records/types';

import { Icon, type IconName } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface CsvFilesSheetProps {
  project: ProjectSummary;
  onExport(format: ExportFormat): void;
  onClose(): void;
}

/** The system shares one file at a time, so this sheet stays open for the second one. */
export function CsvFilesSheet({ project, onExport, onClose }: CsvFilesSheetProps) {
  function renderFile(format: ExportFormat, icon: IconName, title: string) {
    return (
      <ListRow
        icon={icon}
        title={title}
        description={createFileName(project.name, format, new Date())}
        accessory={<Icon name="share-outline" color="primary" />}
        onPress={() => onExport(format)}
      />
    );
  }

  const { measurementsCsv, traverseCsv } = EXPORT_FORMATS;
  const { measurementCount, shotCount } = project;

  return (
    <Sheet title="Choose a file to share" onClose={onClose}>
      <ListCard>
        {renderFile(
          measurementsCsv,
          'compass-outline',
          formatCount(measurementCount, 'measurement'),
        )}
        {renderFile(traverseCsv, 'telescope-outline', formatCount(shotCount, 'traverse shot'))}
      </ListCard>
    </Sheet>
  );
}
