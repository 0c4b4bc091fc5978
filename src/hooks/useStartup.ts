import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { addFixAtom } from '@/src/atoms/location';
import { activeProjectAtom } from '@/src/atoms/project';
import { settingsAtom } from '@/src/atoms/settings';
import { createFailureLogger } from '@/src/services/createFailureLogger';
import { openRepository, type Repository } from '@/src/services/database/openRepository';
import { loadLastFix, loadSettings } from '@/src/services/settings/settingsStorage';

import { useServices } from './useServices';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; repository: Repository }
  | { status: 'error'; error: unknown };

/** Loads the settings, opens the database, and keeps activeProjectAtom in step with it. */
export function useStartup(): StartupState & { retry(): void } {
  const { keyValueStore, openSqlConnection, createId } = useServices();
  const store = useStore();
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;

    async function loadStoredState(): Promise<Repository> {
      store.set(settingsAtom, await loadSettings(keyValueStore));
      const lastFix = await loadLastFix(keyValueStore);
      if (lastFix) store.set(addFixAtom, lastFix);

      const repository = await openRepository(await openSqlConnection(), createId);
      const refreshActiveProject = async () =>
        store.set(activeProjectAtom, await repository.getActiveProject());
      await refreshActiveProject();
      repository.subscribe(() =>
        refreshActiveProject().catch(createFailureLogger('Failed to read the active project')),
      );
      return repository;
    }

    loadStoredState().then(
      (repository) => setState({ status: 'ready', repository }),
      (error: unknown) => setState({ status: 'error', error }),
    );
  }, [createId, isLoading, keyValueStore, openSqlConnection, store]);

  return { ...state, retry: () => setState({ status: 'loading' }) };
}
