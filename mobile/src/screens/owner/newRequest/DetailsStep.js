import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { ChipGroup, SegmentedControl } from '../../../components/common/Chips';
import { CardRow } from '../../../components/common/ListRow';
import { Thumbnail } from '../../../components/common/Photo';
import { Section } from '../../../components/common/Section';
import { getEnumValues } from '../../../services/apiRules';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';
import { joinParts } from '../../../utils/formatters';
import { EmergencyNotice } from '../EmergencyNotice';

const SCAN_BANNERS = {
  pending: { icon: 'hourglass', tone: 'brand' },
  success: { icon: 'sparkles', tone: 'brand' },
  error: { icon: 'information-circle', tone: 'info' },
};

export function DetailsStep({ draft, property, onOpenStep }) {
  const { t } = useTranslation();
  const categoryOptions = getEnumValues('Category').map((value) => ({
    value,
    label: t(`common.categories.${value}`),
    icon: CATEGORY_APPEARANCES[value].icon,
  }));
  const urgencyOptions = getEnumValues('Urgency').map((value) => ({
    value,
    label: t(`common.urgencyStatus.${value}`),
  }));

  function retakePhoto(photo) {
    draft.removePhoto(photo);
    onOpenStep('problem');
  }

  return (
    <>
      <CardRow
        leading={<Thumbnail uri={draft.photos[0]?.uri} />}
        title={draft.description}
        titleLines={2}
        subtitle={joinParts(
          property.name,
          t('newRequest.photoCount', { count: draft.photos.length }),
        )}
      />
      {draft.scanStatus in SCAN_BANNERS && (
        <Banner
          {...SCAN_BANNERS[draft.scanStatus]}
          message={t(`newRequest.scan.${draft.scanStatus}`)}
        />
      )}
      {draft.unusablePhotos.map((photo) => (
        <CardRow
          key={photo.id}
          leading={<Thumbnail uri={photo.uri} />}
          title={t(`newRequest.unusable.${photo.problem}`)}
          trailing={
            <Button
              isCompact
              variant="tinted"
              label={t('newRequest.retake')}
              onPress={() => retakePhoto(photo)}
            />
          }
        />
      ))}
      <Section title={t('newRequest.whatKind')}>
        <ChipGroup
          options={categoryOptions}
          value={draft.category}
          onChange={(category) => draft.setFields({ category })}
        />
      </Section>
      <Section title={t('newRequest.howUrgent')}>
        <SegmentedControl
          options={urgencyOptions}
          value={draft.urgency}
          onChange={(urgency) => draft.setFields({ urgency })}
        />
        {draft.urgency === 'emergency' && <EmergencyNotice />}
      </Section>
    </>
  );
}
