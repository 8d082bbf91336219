import { useTranslation } from 'react-i18next';

import { DAY_WIDTH_STYLE, DayRow } from './DayRow';
import { DAYS_PER_WEEK, getWeekStart } from './weeks';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/Button';
import { Column, Row } from '../../../components/common/Layout';
import { useIsNarrow } from '../../../components/common/ListRow';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatters } from '../../../context/LocaleContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { RADII, SPACING } from '../../../styles/tokens';
import { addDays, getBusinessDate } from '../../../utils/dates';

function DayButton({ date, isSelected, ...props }) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const isToday = date === getBusinessDate();
  const textProps = { maxFontSizeMultiplier: 1.3, role: undefined };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'full')}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
      {...props}
    >
      <AppText variant="micro" color={isSelected ? 'onBrand' : 'textSecondary'} {...textProps}>
        {formatDate(date, 'weekday')}
      </AppText>
      <AppText variant="section" color={isSelected ? 'onBrand' : 'textPrimary'} {...textProps}>
        {Number(date.slice(-2))}
      </AppText>
    </Touchable>
  );
}

/** Chooses a calendar date by weeks. `hasDays={false}` leaves only the week's arrows. */
export function WeekStrip({ value, minimumDate = '', hasDays = true, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isNarrow = useIsNarrow();
  const weekStart = getWeekStart(value);
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, offset) => addDays(weekStart, offset));

  function shiftWeek(weekCount) {
    const date = addDays(value, weekCount * DAYS_PER_WEEK);
    onChange(date < minimumDate ? minimumDate : date);
  }

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('support.schedule.previousWeek')}
          disabled={weekStart <= minimumDate}
          onPress={() => shiftWeek(-1)}
        />
        <AppText variant="row" align="center" aria-live="polite">
          {`${formatDate(dates[0], 'short')} – ${formatDate(dates.at(-1), 'short')}`}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('support.schedule.nextWeek')}
          onPress={() => shiftWeek(1)}
        />
      </Row>
      {hasDays && (
        <DayRow role="radiogroup" style={isNarrow && styles.fullWidthDays}>
          {dates.map((date) => (
            <DayButton
              key={date}
              date={date}
              isSelected={date === value}
              disabled={date < minimumDate}
              onPress={() => onChange(date)}
            />
          ))}
        </DayRow>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fullWidthDays: { marginHorizontal: -SPACING.card },
  day: {
    ...DAY_WIDTH_STYLE,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.photo,
  },
  today: { backgroundColor: colors.brandTint },
  selectedDay: { backgroundColor: colors.brand },
}));
