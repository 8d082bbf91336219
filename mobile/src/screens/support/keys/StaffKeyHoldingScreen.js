import { useTranslation } from 'react-i18next';

import { ConfirmReceiptButton, ConfirmReturnButton } from './KeyHoldingActions';
import {
  getKeyHoldingStage,
  getKeyHoldingTitle,
  KeyHoldingDetails,
} from '../../../components/cards/KeyHoldingCard';
import { KeyHoldingEndButton } from '../../../components/cards/KeyHoldingEndButton';
import { KeySignInButton } from '../../../components/cards/KeySetButtons';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Headline } from '../../../components/common/Section';
import { useKeyHoldingQuery } from '../../../queries/keyHoldings';
import { joinParts } from '../../../utils/formatters';

function buildFooter(t, holding, navigation) {
  const { tag, allowedActions } = holding;
  if (allowedActions.includes('confirm_receipt')) return <ConfirmReceiptButton holding={holding} />;
  if (allowedActions.includes('sign_in')) return <KeySignInButton tag={tag} />;
  if (allowedActions.includes('sign_out')) {
    return (
      <>
        <Button
          icon="exit"
          label={t('keys.staff.handOver')}
          onPress={() => navigation.navigate('KeySignOut', { tag })}
        />
        <ConfirmReturnButton variant="secondary" holding={holding} />
      </>
    );
  }
  return allowedActions.includes('confirm_return') && <ConfirmReturnButton holding={holding} />;
}

export function StaffKeyHoldingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useKeyHoldingQuery(route.params.keyHoldingId);
  return (
    <Screen
      title={getKeyHoldingTitle(t, query.data ?? {})}
      query={query}
      footer={query.data && buildFooter(t, query.data, navigation)}
    >
      {(holding) => (
        <>
          <Headline title={t(`keys.staff.headlines.${getKeyHoldingStage(holding)}`)} />
          <KeyHoldingDetails holding={holding}>
            {holding.owner && (
              <ListRow leading={<Avatar name={holding.owner.name} />} title={holding.owner.name}>
                <AppText selectable variant="caption">
                  {joinParts(holding.owner.email, holding.owner.phone)}
                </AppText>
              </ListRow>
            )}
            {holding.propertyId && (
              <ListRow
                icon="list"
                title={t('keys.log.title')}
                onPress={() => navigation.navigate('AccessLog', { propertyId: holding.propertyId })}
              />
            )}
          </KeyHoldingDetails>
          <KeyHoldingEndButton holding={holding} />
        </>
      )}
    </Screen>
  );
}
