import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TriageSheet } from './TriageSheet';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { IconButton } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { Column } from '../../../components/common/Layout';
import { ListRow } from '../../../components/common/ListRow';
import { PhotoGrid } from '../../../components/common/Photo';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';
import { joinParts } from '../../../utils/formatters';

/** What the owner asked for, with the way to correct its category and urgency. */
export function RequestFacts({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isTriaging, setIsTriaging] = useState(false);
  const describeTriage = ({ category, urgency }) =>
    joinParts(t(`common.categories.${category}`), t(`common.urgencyStatus.${urgency}`));
  return (
    <>
      <CardList>
        <Column>
          <AppText selectable>{request.description}</AppText>
          <PhotoGrid photos={request.photoKeys.map((fileKey) => ({ fileKey }))} />
        </Column>
        <ListRow
          {...CATEGORY_APPEARANCES[request.category]}
          title={describeTriage(request)}
          subtitle={
            request.aiSuggested &&
            t('support.triage.suggested', { suggestion: describeTriage(request.aiSuggested) })
          }
          trailing={
            request.allowedActions.includes('triage') && (
              <IconButton
                icon="create-outline"
                label={t('support.triage.title')}
                onPress={() => setIsTriaging(true)}
              />
            )
          }
        />
        <ListRow
          leading={<Avatar name={request.ownerName} />}
          title={request.ownerName}
          subtitle={joinParts(request.property.name, request.property.address)}
          onPress={() => navigation.navigate('OwnerOverview', { ownerId: request.ownerId })}
        />
        {request.preferredProfessional && (
          <ListRow
            icon="heart"
            title={request.preferredProfessional.name}
            subtitle={t('support.assignment.reasons.preferred')}
          />
        )}
      </CardList>
      {isTriaging && <TriageSheet request={request} onClose={() => setIsTriaging(false)} />}
    </>
  );
}
