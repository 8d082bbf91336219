import { useTranslation } from 'react-i18next';

import {
  getKeyHoldingStage,
  getKeyHoldingTitle,
  KeyHoldingDetails,
} from '../../../components/cards/KeyHoldingCard';
import { KeyHoldingEndButton } from '../../../components/cards/KeyHoldingEndButton';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Headline } from '../../../components/common/Section';
import { useKeyHoldingQuery } from '../../../queries/keyHoldings';

export function KeyHoldingDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useKeyHoldingQuery(route.params.keyHoldingId);
  return (
    <Screen title={getKeyHoldingTitle(t, query.data ?? {})} query={query}>
      {(holding) => (
        <>
          <Headline
            title={t(`keys.owner.${getKeyHoldingStage(holding)}.title`)}
            message={t(`keys.owner.${getKeyHoldingStage(holding)}.message`)}
          />
          <KeyHoldingDetails holding={holding}>
            {holding.propertyId && (
              <ListRow
                icon="list"
                title={t('keys.access.title')}
                subtitle={t('keys.access.summary')}
                onPress={() =>
                  navigation.navigate('PropertyAccess', { propertyId: holding.propertyId })
                }
              />
            )}
          </KeyHoldingDetails>
          <KeyHoldingEndButton holding={holding} />
        </>
      )}
    </Screen>
  );
}
