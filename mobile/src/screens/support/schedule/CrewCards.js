import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayOffBadge } from './CrewOption';
import { DAY_WIDTH_STYLE, DayRow } from './DayRow';
import { ScheduledVisitRow } from './ScheduledVisitRow';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { IconButton } from '../../../components/common/Button';
import { Card, CardList } from '../../../components/common/Card';
import { Icon, IconTile } from '../../../components/common/Icon';
import { CardRow, ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatters } from '../../../context/LocaleContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { RADII, SIZES, SPACING } from '../../../styles/tokens';
import { joinParts } from '../../../utils/formatters';

function describeVisitCount(t, count) {
  return count ? t('support.schedule.visitCount', { count }) : t('support.schedule.noVisits');
}

/** `movableDate` offers to move that day's visits. */
function CrewHeader({ crew: { crewId, crewName }, visitCount, movableDate, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openScreen(name, params) {
    setIsMenuOpen(false);
    navigation.navigate(name, { crewId, crewName, ...params });
  }

  return (
    <>
      <ListRow
        leading={crewId ? <Avatar name={crewName} /> : <IconTile icon="help" tone="warning" />}
        title={crewName ?? t('support.schedule.noCrew')}
        subtitle={describeVisitCount(t, visitCount)}
        trailing={
          crewId && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('support.schedule.options', { name: crewName })}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      >
        {children}
      </ListRow>
      <Sheet isOpen={isMenuOpen} title={crewName} onClose={() => setIsMenuOpen(false)}>
        {movableDate && (
          <CardRow
            icon="swap-horizontal"
            title={t('support.moveDay.title')}
            subtitle={t('support.moveDay.hint')}
            onPress={() => openScreen('MoveDay', { date: movableDate })}
          />
        )}
        <CardRow
          icon="bed"
          title={t('support.daysOff.title')}
          subtitle={t('support.daysOff.hint')}
          onPress={() => openScreen('DaysOff')}
        />
      </Sheet>
    </>
  );
}

function VisitLink({ visit }) {
  const navigation = useNavigation();
  const openVisit = () => navigation.navigate('StaffVisit', { visitId: visit.id });
  return <ScheduledVisitRow visit={visit} onPress={openVisit} />;
}

/** The visits of a CrewSchedule on `date`. */
export function CrewDayCard({ crew, date }) {
  const { visits, isDayOff } = crew.days.find((day) => day.date === date);
  const movableDate = visits.some((visit) => visit.isMovable) ? date : null;
  return (
    <CardList>
      <CrewHeader crew={crew} visitCount={visits.length} movableDate={movableDate}>
        {isDayOff && <DayOffBadge />}
      </CrewHeader>
      {visits.map((visit) => (
        <VisitLink key={visit.id} visit={visit} />
      ))}
    </CardList>
  );
}

function DayCell({ day, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const count = day.visits.length;
  const hasOverlap = day.visits.some((visit) => visit.hasOverlap);
  const icon = (day.isDayOff && 'bed') || (hasOverlap && 'warning');
  const color = (icon && 'warningForeground') || (count ? 'brandForeground' : 'textSecondary');
  const label = joinParts(
    formatDate(day.date, 'full'),
    describeVisitCount(t, count),
    day.isDayOff && t('support.schedule.dayOff'),
    hasOverlap && t('support.schedule.overlap'),
  );
  return (
    <Touchable
      aria-label={label}
      style={[styles.cell, count > 0 && styles.busyCell, icon && styles.warningCell]}
      onPress={onPress}
    >
      <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {formatDate(day.date, 'weekday')}
      </AppText>
      <AppText variant="row" color={color} maxFontSizeMultiplier={1.3}>
        {count || '–'}
      </AppText>
      {icon && <Icon name={icon} color={color} size={SIZES.smallIcon} />}
    </Touchable>
  );
}

/** The load of a CrewSchedule on each day. `hasAgenda` also lists the visits. */
export function CrewWeekCard({ crew, hasAgenda, onDayPress }) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const busyDays = crew.days.filter((day) => day.visits.length > 0);
  return (
    <Card>
      <CrewHeader crew={crew} visitCount={busyDays.flatMap((day) => day.visits).length} />
      <DayRow style={styles.cells}>
        {crew.days.map((day) => (
          <DayCell key={day.date} day={day} onPress={() => onDayPress(day.date)} />
        ))}
      </DayRow>
      {hasAgenda &&
        busyDays.flatMap((day) => [
          <AppText key={day.date} variant="section">
            {formatDate(day.date, 'full')}
          </AppText>,
          ...day.visits.map((visit) => <VisitLink key={visit.id} visit={visit} />),
        ])}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { marginHorizontal: -SPACING.sm },
  cell: {
    ...DAY_WIDTH_STYLE,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.photo,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  busyCell: { backgroundColor: colors.brandTint },
  warningCell: { backgroundColor: colors.warningTint },
}));
