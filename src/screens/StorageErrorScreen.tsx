import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { NewerSchemaError } from '@/src/services/database/schema';

interface StorageErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

export function StorageErrorScreen({ error, onRetry }: StorageErrorScreenProps) {
  const advice =
    error instanceof NewerSchemaError
      ? 'They were saved by a newer version of Dipmark. Update the app to open them.'
      : 'Check that the device has free storage, then try again.';

  return (
    <Screen>
      <EmptyState
        icon="server-outline"
        tone="danger"
        title="Couldn’t open your records"
        message={`${advice} Nothing has been deleted.`}
      >
        <Button label="Retry" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
