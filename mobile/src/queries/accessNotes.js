import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import { useDataLayer } from '../context/DataContext';
import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import { createAccessStorage } from '../offline/accessStorage';
import * as accessService from '../services/accessNotes';
import { accessKeys } from '../services/accessNotes';

const storagesByDataLayer = new WeakMap();

/** The owner's notes are in memory only while a screen shows them. */
export function useAccessNotesQuery(propertyId) {
  return useApiQuery({
    queryKey: accessKeys.getNotes(propertyId),
    fetchData: (api) => accessService.fetchAccessNotes(api, propertyId),
    isPersisted: false,
    gcTime: 0,
  });
}

export function useSaveAccessNotesMutation(propertyId) {
  return useApiMutation({
    sendData: (api, form) => accessService.saveAccessNotes(api, propertyId, form),
    resources: ['access-notes'],
  });
}

export function useAccessEventsQuery(propertyId) {
  return usePagedQuery({
    queryKey: accessKeys.getEvents(propertyId),
    fetchPage: (api, page) => accessService.fetchAccessEvents(api, propertyId, page),
    dependsOn: ['key-holdings'],
  });
}

function getAccessStorage(dataLayer, secureStore, userId) {
  if (!storagesByDataLayer.has(dataLayer)) {
    const storage = createAccessStorage(secureStore, userId);
    dataLayer.subscribeToClose(storage.eraseStorage);
    storagesByDataLayer.set(dataLayer, storage);
  }
  return storagesByDataLayer.get(dataLayer);
}

function useAccessStorage() {
  return getAccessStorage(useDataLayer(), useDependencies().secureStore, useSession().user.id);
}

/** Mirrors the crew's access into the secure store. The query's data is only the entry count. */
export function useVisitAccessSync() {
  const { api } = useDataLayer();
  const storage = useAccessStorage();
  return useQuery({
    queryKey: accessKeys.visitAccess,
    async queryFn({ signal }) {
      await storage.deleteExpiredEntries();
      const entries = await accessService.fetchAllVisitAccess(api, signal);
      await storage.replaceEntries(entries);
      return entries.length;
    },
    meta: { dependsOn: ['visits', 'key-holdings'], isPersisted: false },
  });
}

/**
 * Returns `{access, syncQuery}`. `access` is undefined while it loads, and null if the phone has
 * none. When `hasEnded`, the stored copy is deleted without waiting for the server.
 */
export function useVisitAccess(visitId, hasEnded) {
  const storage = useAccessStorage();
  const syncQuery = useVisitAccessSync();
  const [access, setAccess] = useState();
  const { fetchStatus, dataUpdatedAt } = syncQuery;

  useEffect(() => {
    let isCurrent = true;
    async function loadAccess() {
      if (hasEnded) await storage.deleteEntry(visitId);
      return storage.loadEntry(visitId);
    }
    // If the secure store fails, so does `syncQuery`, which reports it.
    loadAccess()
      .catch(() => null)
      .then((entry) => isCurrent && setAccess(entry));
    return () => {
      isCurrent = false;
    };
  }, [storage, visitId, hasEnded, fetchStatus, dataUpdatedAt]);

  return { access, syncQuery };
}
