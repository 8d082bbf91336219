import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitPhotos } from '../../../components/cards/VisitEvidence';
import { AddPhotoCell } from '../../../components/common/AddPhotoCell';
import { CardRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { useAction } from '../../../components/common/useAction';
import { TextSheet } from '../../../components/forms/TextSheet';
import { useWriteQueue } from '../../../context/DataContext';
import { useOverlays } from '../../../context/OverlayContext';
import { getWorkStage } from '../../../offline/visitProgress';
import { useOperations } from '../../../queries/operations';
import { getInputRules } from '../../../services/apiRules';
import { buildNoteOperation, buildPhotoOperation } from '../../../services/visitWork';

// The stages in which the crew can add photos and a note, with the phase of such a photo.
const PHASES_BY_STAGE = {
  arrived: 'before',
  working: 'during',
  paused: 'during',
  finished: 'after',
};

/** `operationId` selects a refused note, which opens for editing. */
export function WorkRecord({ visit, operationId }) {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const { capturePhoto } = useOverlays();
  const refusedNote = useOperations({ kind: 'visitNote' }).find(({ id }) => id === operationId);
  const [isWritingNote, setIsWritingNote] = useState(Boolean(operationId));
  const phase = PHASES_BY_STAGE[getWorkStage(visit)];
  const addition = useAction(async () => {
    const photo = await capturePhoto({ hint: t(`crew.cameraHints.${phase}`) });
    if (photo)
      await queue.enqueueOperation(
        buildPhotoOperation(visit, phase, photo, new Date().toISOString()),
      );
  });
  if (!phase && !refusedNote && visit.photos.length === 0) return null;
  return (
    <Section title={t('crew.photos')}>
      <VisitPhotos photos={visit.photos} columnCount={3}>
        {phase && <AddPhotoCell label={t('crew.addPhoto')} onPress={addition.onPress} />}
      </VisitPhotos>
      {(phase || visit.note !== '') && (
        <CardRow
          icon="create"
          title={t('crew.note.title')}
          subtitle={visit.note || t('crew.note.message')}
          onPress={phase && (() => setIsWritingNote(true))}
        />
      )}
      <TextSheet
        isOpen={isWritingNote}
        title={t('crew.note.title')}
        message={t('crew.note.message')}
        label={t('crew.note.label')}
        rules={{ ...getInputRules('VisitNoteInput').note, required: false }}
        draftName={`note:${visit.id}`}
        initialText={refusedNote?.body.note ?? visit.note}
        submitProps={{ label: t('common.save') }}
        onSubmit={(note) =>
          queue.enqueueOperation(buildNoteOperation(visit, note), { replacedId: refusedNote?.id })
        }
        onClose={() => setIsWritingNote(false)}
      />
    </Section>
  );
}
