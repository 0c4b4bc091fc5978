import uniqueId from 'lodash/uniqueId';

/** The ids sort in creation order, because under fake timers many records share one timestamp. */
export function createSequentialId(): string {
  return `id-${uniqueId().padStart(8, '0')}`;
}
