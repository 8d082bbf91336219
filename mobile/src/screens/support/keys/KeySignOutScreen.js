import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KeySignOutButton } from '../../../components/cards/KeySetButtons';
import { Avatar } from '../../../components/common/Avatar';
import { OptionCard } from '../../../components/common/ListRow';
import { ListScreen } from '../../../components/common/ListScreen';
import { Headline } from '../../../components/common/Section';
import { EmptyState } from '../../../components/common/States';
import { useProfessionalsQuery } from '../../../queries/professionals';

export function KeySignOutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tag } = route.params;
  const [crewId, setCrewId] = useState(null);
  return (
    <ListScreen
      isDismissible
      title={tag}
      query={useProfessionalsQuery()}
      listHeader={<Headline title={t('keys.staff.chooseCrew')} />}
      renderItem={({ userId, name, photoKey }) => (
        <OptionCard
          leading={<Avatar name={name} photoKey={photoKey} />}
          title={name}
          isSelected={userId === crewId}
          onPress={() => setCrewId(userId)}
        />
      )}
      emptyState={
        <EmptyState
          icon="people"
          title={t('keys.staff.noCrew.title')}
          message={t('keys.staff.noCrew.message')}
        />
      }
      footer={
        <KeySignOutButton
          tag={tag}
          crewId={crewId}
          disabled={!crewId}
          onSignedOut={() => navigation.goBack()}
        />
      }
    />
  );
}
