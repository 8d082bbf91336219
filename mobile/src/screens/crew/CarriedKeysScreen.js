import { useTranslation } from 'react-i18next';

import { KeySignInButton } from '../../components/cards/KeySetButtons';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { ListScreen } from '../../components/common/ListScreen';
import { Headline } from '../../components/common/Section';
import { EmptyState } from '../../components/common/States';
import { useFormatters } from '../../context/LocaleContext';
import { useCarriedKeySetsQuery } from '../../queries/keyHoldings';
import { joinParts } from '../../utils/formatters';

export function CarriedKeysScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = useCarriedKeySetsQuery();
  return (
    <ListScreen
      title={t('keys.carried.title')}
      query={query}
      listHeader={
        query.data?.length > 0 && (
          <Headline title={t('keys.carried.reminder')} message={t('keys.carried.message')} />
        )
      }
      renderItem={({ tag, keys, signedOutAt }) => (
        <Card>
          <ListRow
            icon="key"
            title={joinParts(tag, t('keys.count', { count: keys }))}
            subtitle={t('keys.since', { time: formatDateTime(signedOutAt) })}
          />
          <KeySignInButton variant="tinted" tag={tag} />
        </Card>
      )}
      emptyState={
        <EmptyState
          icon="key"
          title={t('keys.carried.emptyTitle')}
          message={t('keys.carried.emptyMessage')}
        />
      }
    />
  );
}
