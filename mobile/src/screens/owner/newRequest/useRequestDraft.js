import { useState } from 'react';

import { useDataLayer } from '../../../context/DataContext';
import { useDependencies } from '../../../context/DependenciesContext';
import { useDraft } from '../../../queries/drafts';
import { useOperations } from '../../../queries/operations';
import { useScanMutation } from '../../../queries/scan';
import { buildCreateRequestOperation } from '../../../services/requests';

const EMPTY_DRAFT = { description: '', photos: [] };
const UNSCANNED_VALUES = { category: 'other', urgency: 'normal' };

function hasContent({ description, photos }) {
  return description !== '' || photos.length > 0;
}

/** The photos are uploaded afresh, in case the refusal was about their keys. */
function convertToDraft({ id, body: { photoKeys: _, aiSuggested, ...fields }, attachments }) {
  const photos = attachments.map(({ path, name, mime }, index) => ({
    id: `${id}-edit-${index}`,
    path,
    name,
    mime,
  }));
  return { ...fields, photos };
}

/**
 * The wizard's state, which survives a restart. It is null until it has loaded.
 *
 * `category` and `urgency` are stored only once the owner chooses them, and the scan only fills in
 * for a missing choice, so a late result cannot overwrite one.
 */
export function useRequestDraft({ operationId, ...presets } = {}) {
  const { drafts, queue } = useDataLayer();
  const { fileSystem, createId } = useDependencies();
  const editedOperation = useOperations().find(({ id }) => id === operationId);
  // It is set once, because the edited operation leaves the queue on submission.
  const [initialDraft, setInitialDraft] = useState(operationId ? null : EMPTY_DRAFT);
  if (!initialDraft && editedOperation) setInitialDraft(convertToDraft(editedOperation));
  const {
    draft: storedDraft,
    setDraft,
    clearDraft,
  } = useDraft(`request:${operationId ?? 'new'}`, initialDraft);
  const [hasChanged, setHasChanged] = useState(false);

  /** The choices that opened the wizard apply until the first change stores them. */
  function applyPresets(draft) {
    return hasChanged ? draft : { ...(hasContent(draft) ? draft : EMPTY_DRAFT), ...presets };
  }

  function changeDraft(getChanges) {
    setDraft((current) => ({ ...applyPresets(current), ...getChanges(applyPresets(current)) }));
    setHasChanged(true);
  }

  const scan = useScanMutation({
    onUploaded: (photoId, fileKey) =>
      setDraft((current) => ({
        ...current,
        photos: current.photos.map((photo) =>
          photo.id === photoId ? { ...photo, fileKey } : photo,
        ),
      })),
  });

  if (!storedDraft) return null;
  const draft = applyPresets(storedDraft);
  const photos = draft.photos.map((photo) => ({ ...photo, uri: fileSystem.getUri(photo.path) }));
  const { unusablePhotos = [], ...suggestion } = scan.data ?? {};
  const category = draft.category ?? suggestion.category ?? UNSCANNED_VALUES.category;
  const urgency = draft.urgency ?? suggestion.urgency ?? UNSCANNED_VALUES.urgency;

  async function discardDraft() {
    await clearDraft();
    photos.forEach(({ path }) => drafts.deleteDraftFile(path));
  }

  return {
    ...draft,
    photos,
    category,
    urgency,
    hasContent: hasContent(draft),
    scanStatus: scan.status,
    unusablePhotos: unusablePhotos.flatMap(({ fileKey, problem }) =>
      photos.filter((photo) => photo.fileKey === fileKey).map((photo) => ({ ...photo, problem })),
    ),
    setFields: (fields) => changeDraft(() => fields),
    async addPhotos(files) {
      for (const { uri, name, mime } of files) {
        const id = createId();
        const path = await drafts.storeDraftFile(uri, id);
        changeDraft((current) => ({ photos: [...current.photos, { id, path, name, mime }] }));
      }
    },
    removePhoto({ id, path }) {
      changeDraft((current) => ({ photos: current.photos.filter((photo) => photo.id !== id) }));
      drafts.deleteDraftFile(path);
    },
    startScan: () => scan.mutate({ description: draft.description.trim(), photos }),
    discardDraft,
    /** Returns the queued operation's id. The draft is kept if the queue cannot store it. */
    async submitRequest(propertyId) {
      const operation = buildCreateRequestOperation({
        ...{ propertyId, photos, category, urgency },
        description: draft.description.trim(),
        preferredProId: draft.preferredProId,
        aiSuggested: scan.data && suggestion,
      });
      const id = await queue.enqueueOperation(operation, { replacedId: operationId });
      await discardDraft();
      return id;
    },
  };
}
