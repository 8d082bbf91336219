import { useTranslation } from 'react-i18next';

import { KeyHoldingCard } from '../../../components/cards/KeyHoldingCard';
import { Button } from '../../../components/common/Button';
import { ListScreen } from '../../../components/common/ListScreen';
import { Headline } from '../../../components/common/Section';
import { EmptyState } from '../../../components/common/States';
import { useKeyHoldingsQuery } from '../../../queries/keyHoldings';

export function KeyHoldingsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useKeyHoldingsQuery();
  return (
    <ListScreen
      title={t('keys.title')}
      query={query}
      listHeader={
        query.data?.length > 0 && (
          <Headline title={t('keys.list.title')} message={t('keys.list.message')} />
        )
      }
      renderItem={(holding) => (
        <KeyHoldingCard
          holding={holding}
          onPress={() => navigation.navigate('KeyHoldingDetail', { keyHoldingId: holding.id })}
        />
      )}
      emptyState={
        <EmptyState icon="key" title={t('keys.offer.title')} message={t('keys.offer.message')} />
      }
      footer={
        <Button
          icon="add"
          label={t('keys.add')}
          onPress={() => navigation.navigate('KeyHoldingForm')}
        />
      }
    />
  );
}
