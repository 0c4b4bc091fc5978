import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Query } from '@/src/hooks/useRepositoryQuery';
import { useTheme } from '@/src/hooks/useTheme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

interface QueryBoundaryProps<Data> {
  query: Query<Data>;
  /** What is loaded, in the user's words, such as "records". */
  subject: string;
  children(data: Data): ReactNode;
}

/** Shows a query's loading or error state, or else its data. */
export function QueryBoundary<Data>({ query, subject, children }: QueryBoundaryProps<Data>) {
  const { palette } = useTheme();

  if (query.status === 'ready') return children(query.data);

  if (query.status === 'error') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={`Couldn’t load the ${subject}`}
        message="Nothing has been changed or deleted."
      >
        <Button label="Retry" icon="refresh" onPress={query.retry} />
      </EmptyState>
    );
  }

  return (
    <View className="flex-1 items-center justify-center gap-3 p-4">
      <ActivityIndicator size="large" color={palette.primary} aria-hidden />
      <Text color="secondary">{`Loading ${subject}…`}</Text>
    </View>
  );
}
