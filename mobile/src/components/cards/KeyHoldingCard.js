import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { joinParts } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { CardList, HeroCard } from '../common/Card';
import { CardRow, ListRow } from '../common/ListRow';

const STAGE_APPEARANCES = {
  pending: { icon: 'time', tone: 'warning' },
  inOffice: { icon: 'lock-closed', tone: 'success' },
  signedOut: { icon: 'walk', tone: 'info' },
  toReturn: { icon: 'return-up-back', tone: 'warning' },
  ended: { icon: 'checkmark', tone: 'neutral' },
};

/** Where the keys are, as a key of STAGE_APPEARANCES. */
export function getKeyHoldingStage({ status, isInCustody, signedOutAt }) {
  if (signedOutAt) return 'signedOut';
  if (isInCustody) return status === 'active' ? 'inOffice' : 'toReturn';
  return status;
}

export function getKeyHoldingTitle(t, holding) {
  return holding.propertyName ?? holding.owner?.name ?? t('keys.title');
}

export function KeyHoldingCard({ holding, onPress }) {
  const { t } = useTranslation();
  const stage = getKeyHoldingStage(holding);
  return (
    <CardRow
      icon="key"
      title={getKeyHoldingTitle(t, holding)}
      subtitle={joinParts(
        t('keys.count', { count: holding.keys }),
        holding.tag,
        holding.holderName,
      )}
      onPress={onPress}
    >
      <Badge label={t(`keys.stages.${stage}`)} {...STAGE_APPEARANCES[stage]} />
    </CardRow>
  );
}

/** The tag, the holder and the fee of a key-holding. `children` are further rows. */
export function KeyHoldingDetails({ holding, children }) {
  const { t } = useTranslation();
  const { formatCents, formatDate, formatDateTime } = useFormatters();
  const keyCount = t('keys.count', { count: holding.keys });
  return (
    <>
      {holding.isInCustody && (
        <HeroCard>
          <AppText variant="label" color="onBrand">
            {joinParts(t('keys.tagLabel'), keyCount)}
          </AppText>
          <AppText variant="display" color="onBrand">
            {holding.tag}
          </AppText>
          <AppText color="onBrand">{t('keys.tagNotice')}</AppText>
        </HeroCard>
      )}
      <CardList>
        {!holding.isInCustody && <ListRow icon="key" title={keyCount} />}
        {holding.signedOutAt && (
          <ListRow
            icon="walk"
            tone="info"
            title={holding.holderName ?? t('keys.formerMember')}
            subtitle={t('keys.since', { time: formatDateTime(holding.signedOutAt) })}
          />
        )}
        {holding.status !== 'ended' && (
          <ListRow
            icon="card"
            title={t('keys.yearlyFee', { amount: formatCents(holding.feeCents) })}
            subtitle={
              holding.nextInvoiceOn
                ? t('keys.nextInvoice', { date: formatDate(holding.nextInvoiceOn, 'medium') })
                : t('keys.firstInvoice')
            }
          />
        )}
        {children}
      </CardList>
    </>
  );
}
