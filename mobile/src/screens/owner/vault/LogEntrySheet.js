import { useTranslation } from 'react-i18next';

import { ColourChips } from './ColourChips';
import { RecordActions } from './RecordActions';
import { VisitPhotos } from '../../../components/cards/VisitEvidence';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { useAction } from '../../../components/common/useAction';
import { Field } from '../../../components/forms/Input';
import { useFormatters } from '../../../context/LocaleContext';
import { useDeleteLogEntryMutation, useUpdateLogEntryMutation } from '../../../queries/vault';
import { joinParts } from '../../../utils/formatters';

export function LogEntrySheet({ entry, onNavigate, onClose }) {
  const { t } = useTranslation();
  const { formatDate, formatCents } = useFormatters();
  const { visit } = entry;
  const deleteEntry = useDeleteLogEntryMutation(entry.id);
  const updateEntry = useUpdateLogEntryMutation(entry.id);
  const changeColour = useAction((colour) => updateEntry.mutateAsync({ colour }));
  return (
    <Sheet title={entry.title} onClose={onClose}>
      <AppText variant="caption">
        {joinParts(
          formatDate(entry.date, 'medium'),
          t(`vault.kinds.${entry.kind}`),
          visit?.crewName,
          visit?.totalCents && formatCents(visit.totalCents),
        )}
      </AppText>
      {entry.body !== '' && <AppText selectable>{entry.body}</AppText>}
      {visit?.photos.length > 0 && <VisitPhotos photos={visit.photos} aspectRatio={4 / 3} />}
      <Field label={t('vault.entry.colour')}>
        <ColourChips
          value={updateEntry.isPending ? updateEntry.variables.colour : entry.colour}
          onChange={changeColour.onPress}
        />
      </Field>
      {visit && (
        <Button
          label={t('vault.entry.openVisit')}
          onPress={() => onNavigate('VisitDetail', { visitId: visit.id })}
        />
      )}
      {entry.allowedActions.includes('edit') && (
        <RecordActions
          title={entry.title}
          editLabel={t('common.edit')}
          onEdit={() => onNavigate('LogEntryForm', { propertyId: entry.propertyId, entry })}
          onDelete={deleteEntry.mutateAsync}
        />
      )}
    </Sheet>
  );
}
