import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';

interface ExportProgressDialogProps {
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
}

export function ExportProgressDialog({ progress, onCancel }: ExportProgressDialogProps) {
  const percent = Math.round(progress * 100);

  return (
    <Overlay label="Export" position="center" maxWidth={400} onClose={onCancel}>
      <View className="gap-4 p-5">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="subheading" weight="semibold" className="shrink">
            Preparing the file…
          </Text>
          <Text color="secondary" isNumeric>{`${percent}%`}</Text>
        </View>
        <View
          accessible
          role="progressbar"
          aria-label="Export progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="h-2 overflow-hidden rounded-full bg-border"
        >
          <View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
        </View>
        <Button label="Cancel" variant="neutral" onPress={onCancel} />
      </View>
    </Overlay>
  );
}
