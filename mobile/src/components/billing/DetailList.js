import { AppText } from '../common/AppText';
import { CardList } from '../common/Card';
import { Column } from '../common/Layout';

/** `details` are `[label, value]` pairs whose values can be selected and copied. */
export function DetailList({ details }) {
  return (
    <CardList>
      {details
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Column key={label} gap="none">
            <AppText variant="caption">{label}</AppText>
            <AppText selectable variant="row">
              {value}
            </AppText>
          </Column>
        ))}
    </CardList>
  );
}
