import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyHoldingCard } from '../../../components/cards/KeyHoldingCard';
import { ListScreen } from '../../../components/common/ListScreen';
import { EmptyState } from '../../../components/common/States';
import { SearchInput } from '../../../components/forms/SearchInput';
import { useKeyHoldingsQuery } from '../../../queries/keyHoldings';

const MAX_TAG_LENGTH = 20;

export function StaffKeyHoldingsScreen({ navigation }) {
  const { t } = useTranslation();
  const [tag, setTag] = useState('');
  const emptyKind = tag ? 'noMatch' : 'empty';
  return (
    <ListScreen
      title={t('keys.title')}
      query={useKeyHoldingsQuery({ openOnly: true, tag })}
      listHeader={
        <SearchInput
          placeholder={t('keys.staff.search')}
          maxLength={MAX_TAG_LENGTH}
          onSearch={setTag}
        />
      }
      renderItem={(holding) => (
        <KeyHoldingCard
          holding={holding}
          onPress={() => navigation.navigate('StaffKeyHolding', { keyHoldingId: holding.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="key"
          title={t(`keys.staff.${emptyKind}.title`)}
          message={t(`keys.staff.${emptyKind}.message`)}
        />
      }
    />
  );
}
