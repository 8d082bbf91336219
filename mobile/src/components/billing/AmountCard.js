import { useFormatters } from '../../context/LocaleContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { useIsNarrow } from '../common/ListRow';

/** A record with its amount beside the title. `children` go below, typically a Badge. */
export function AmountCard({ icon, tone, title, subtitle, cents, amountText, onPress, children }) {
  const { formatCents } = useFormatters();
  const isNarrow = useIsNarrow();
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        {!isNarrow && <IconTile icon={icon} tone={tone} />}
        <Column flex gap="xs">
          <Row wrap gap="sm" justify="space-between">
            <AppText variant="row">{title}</AppText>
            <AppText variant="row">{amountText ?? formatCents(cents)}</AppText>
          </Row>
          {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
          <Row wrap gap="sm">
            {children}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
