import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProfessional } from '../../../components/cards/ProfessionalCard';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { StatusChip } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { ListRow, OptionCard } from '../../../components/common/ListRow';
import { PhotoGrid } from '../../../components/common/Photo';
import { Headline } from '../../../components/common/Section';
import { Sheet } from '../../../components/common/Sheet';
import { QueryView } from '../../../components/common/States';
import { useProfessionalsQuery } from '../../../queries/professionals';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';
import { EmergencyNotice } from '../EmergencyNotice';

function getProfessionalRowProps(t, professional) {
  if (!professional)
    return {
      icon: 'people',
      title: t('newRequest.anyProfessional'),
      subtitle: t('newRequest.anyProfessionalHint'),
    };
  return {
    leading: <Avatar name={professional.name} photoKey={professional.photoKey} />,
    title: professional.name,
    subtitle: describeProfessional(t, professional),
  };
}

function ProfessionalOptions({ category, selectedId, onChoose }) {
  const { t } = useTranslation();
  const query = useProfessionalsQuery(category);
  return (
    <>
      <OptionCard
        {...getProfessionalRowProps(t)}
        isSelected={!selectedId}
        onPress={() => onChoose(null)}
      />
      <QueryView query={query}>
        {(professionals) =>
          professionals.map((professional) => (
            <OptionCard
              key={professional.id}
              {...getProfessionalRowProps(t, professional)}
              isSelected={professional.id === selectedId}
              onPress={() => onChoose(professional)}
            >
              <AppText variant="caption">{professional.bio}</AppText>
            </OptionCard>
          ))
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('newRequest.moreProfessionals')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

function PreferredProfessionalRow({ draft }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { preferredProId, category } = draft;
  // A professional who was chosen from their profile need not belong to the request's category.
  const candidates = [useProfessionalsQuery(category), useProfessionalsQuery()].flatMap(
    ({ data }) => data ?? [],
  );

  function chooseProfessional(professional) {
    draft.setFields({ preferredProId: professional?.id ?? null });
    setIsChoosing(false);
  }

  return (
    <>
      <ListRow
        {...getProfessionalRowProps(
          t,
          candidates.find(({ id }) => id === preferredProId),
        )}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isOpen={isChoosing}
        title={t('newRequest.whoShouldCome')}
        onClose={() => setIsChoosing(false)}
      >
        <ProfessionalOptions
          category={category}
          selectedId={preferredProId}
          onChoose={chooseProfessional}
        />
      </Sheet>
    </>
  );
}

export function ReviewStep({ draft, property, onOpenStep }) {
  const { t } = useTranslation();
  return (
    <>
      <Headline title={t('newRequest.readyTitle')} message={t('newRequest.readyMessage')} />
      {draft.urgency === 'emergency' && <EmergencyNotice />}
      <CardList>
        <ListRow icon="home" title={property.name} subtitle={property.address} />
        <ListRow
          {...CATEGORY_APPEARANCES[draft.category]}
          title={t(`common.categories.${draft.category}`)}
          badge={<StatusChip kind="urgency" status={draft.urgency} />}
          onPress={() => onOpenStep('details')}
        />
        <PreferredProfessionalRow draft={draft} />
        <AppText>{draft.description}</AppText>
      </CardList>
      <PhotoGrid photos={draft.photos} />
    </>
  );
}
