import once from 'lodash/once';

import { openExpoConnection } from '@/src/services/database/openExpoConnection';
import { selectActiveProject } from '@/src/services/database/projectQueries';
import { migrateSchema } from '@/src/services/database/schema';
import type { SqlConnection } from '@/src/services/database/SqlConnection';

import { replaceProjects } from '../samples/replaceProjects';
import { createSampleProjects } from '../samples/sampleProjects';
import { getSimulatorState } from '../simulator/simulatorState';

/** The browser build of expo-sqlite. An empty database gets the sample projects. */
export const getBrowserConnection = once(async (): Promise<SqlConnection> => {
  const connection = await openExpoConnection();
  await migrateSchema(connection);
  if (getSimulatorState().hasSampleProjects && !(await selectActiveProject(connection))) {
    await replaceProjects(connection, createSampleProjects());
  }
  return connection;
});

/** Returns the browser connection, with the storage faults that the simulator selects. */
export async function openPreviewConnection(): Promise<SqlConnection> {
  const connection = await getBrowserConnection();

  return {
    execAsync: (sql) => connection.execAsync(sql),
    getFirstAsync: (sql, parameters) => connection.getFirstAsync(sql, parameters),
    withTransactionAsync: (task) => connection.withTransactionAsync(task),
    // The connection is shared by all simulated launches, so it stays open.
    closeAsync: () => Promise.resolve(),

    async runAsync(sql, parameters) {
      if (getSimulatorState().storage === 'full') throw new Error('Simulated SQLITE_FULL');
      return connection.runAsync(sql, parameters);
    },

    async getAllAsync(sql, parameters) {
      while (getSimulatorState().storage === 'stalled') {
        await new Promise((resolve) => setTimeout(resolve, 100));
      }
      if (getSimulatorState().storage === 'unreadable') throw new Error('Simulated SQLITE_IOERR');
      return connection.getAllAsync(sql, parameters);
    },
  };
}
