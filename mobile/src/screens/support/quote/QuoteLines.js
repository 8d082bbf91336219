import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { CardList } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Layout';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { Stepper } from '../../../components/common/Stepper';
import { useFormatters } from '../../../context/LocaleContext';
import { getInputRules } from '../../../services/apiRules';
import { SIZES } from '../../../styles/tokens';

/** `lines` are price items with a `qty`. A quantity of zero removes its line. */
export function QuoteLines({ lines, calloutCents, onQuantityChange }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  return (
    <Section title={t('support.quote.lines')}>
      <CardList>
        {lines.map((line) => (
          <ListRow
            key={line.code}
            title={line.label}
            subtitle={formatCents(line.unitCents)}
            badge={
              <Stepper
                label={line.label}
                value={line.qty}
                max={getInputRules('QuoteLineInput').qty.maximum}
                onChange={(qty) => onQuantityChange(line.code, qty)}
              />
            }
          />
        ))}
        <ListRow
          title={t('common.callout')}
          subtitle={t('support.quote.alwaysIncluded')}
          trailing={
            <Row gap="sm">
              <AppText variant="row">{formatCents(calloutCents)}</AppText>
              <Icon name="lock-closed" color="textSecondary" size={SIZES.smallIcon} />
            </Row>
          }
        />
      </CardList>
    </Section>
  );
}
