import { useFormatters } from '../../context/LocaleContext';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/Card';

export function AmountHero({ label, cents, message }) {
  const { formatCents } = useFormatters();
  return (
    <HeroCard>
      <AppText variant="label" color="onBrand">
        {label}
      </AppText>
      <AppText variant="display" color="onBrand" maxFontSizeMultiplier={1.4}>
        {formatCents(cents)}
      </AppText>
      <AppText variant="label" color="onBrand">
        {message}
      </AppText>
    </HeroCard>
  );
}
