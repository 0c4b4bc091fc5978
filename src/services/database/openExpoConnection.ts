import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './SqlConnection';

export function openExpoConnection(): Promise<SqlConnection> {
  return openDatabaseAsync('dipmark.db');
}
