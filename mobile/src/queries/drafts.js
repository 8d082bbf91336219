import { useCallback, useEffect, useRef, useState } from 'react';

import { useDataLayer } from '../context/DataContext';

/**
 * State that survives a restart. `draft` is undefined until it has loaded.
 * `defaultValue` must keep its identity between renders.
 */
export function useDraft(name, defaultValue) {
  const { drafts } = useDataLayer();
  const [draft, setDraftState] = useState();
  const latestDraftRef = useRef();

  const applyDraft = useCallback((value) => {
    latestDraftRef.current = value;
    setDraftState(value);
  }, []);

  useEffect(() => {
    drafts.loadDraft(name).then((storedDraft) => applyDraft(storedDraft ?? defaultValue));
  }, [drafts, name, defaultValue, applyDraft]);

  const setDraft = useCallback(
    (update) => {
      applyDraft(typeof update === 'function' ? update(latestDraftRef.current) : update);
      // With full storage the draft still lives in memory, and sending it reports the problem.
      drafts.saveDraft(name, latestDraftRef.current).catch(() => {});
    },
    [drafts, name, applyDraft],
  );
  const clearDraft = useCallback(() => {
    applyDraft(defaultValue);
    return drafts.deleteDraft(name);
  }, [drafts, name, defaultValue, applyDraft]);

  return { draft, setDraft, clearDraft };
}
