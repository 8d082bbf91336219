import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhasePhoto } from './usePhasePhoto';
import { Button } from '../../../components/common/Button';
import { TextSheet } from '../../../components/forms/TextSheet';
import { useWriteQueue } from '../../../context/DataContext';
import { getInputRules } from '../../../services/apiRules';
import { buildAbandonmentOperation } from '../../../services/visitWork';

export function AbandonButton({ visit }) {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const takePhasePhoto = usePhasePhoto();
  const [isOpen, setIsOpen] = useState(false);

  async function abandonVisit(reason) {
    const photo = await takePhasePhoto('during');
    await queue.enqueueOperation(
      buildAbandonmentOperation(visit, reason, photo, new Date().toISOString()),
    );
  }

  return (
    <>
      <Button
        variant="destructive"
        label={t('crew.abandon.action')}
        onPress={() => setIsOpen(true)}
      />
      <TextSheet
        isOpen={isOpen}
        title={t('crew.abandon.action')}
        message={t('crew.abandon.message')}
        label={t('crew.abandon.label')}
        rules={getInputRules('AbandonmentInput').reason}
        draftName={`abandonment:${visit.id}`}
        submitProps={{ variant: 'destructive', icon: 'camera', label: t('crew.abandon.confirm') }}
        onSubmit={abandonVisit}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
