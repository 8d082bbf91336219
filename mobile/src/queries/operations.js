import { useMemo, useSyncExternalStore } from 'react';

import { useWriteQueue } from '../context/DataContext';
import { useDependencies } from '../context/DependenciesContext';

/** The queued operations, oldest first, that match the given `kind` and `recordKey`. */
export function useOperations({ kind, recordKey } = {}) {
  const queue = useWriteQueue();
  const { fileSystem } = useDependencies();
  const operations = useSyncExternalStore(queue.subscribe, queue.getOperations);
  return useMemo(
    () =>
      operations
        .filter((operation) => !kind || operation.kind === kind)
        .filter((operation) => !recordKey || operation.recordKey === recordKey)
        .map((operation) => ({
          ...operation,
          attachments: operation.attachments.map((attachment) => ({
            ...attachment,
            uri: fileSystem.getUri(attachment.path),
          })),
        })),
    [operations, kind, recordKey, fileSystem],
  );
}
