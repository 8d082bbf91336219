import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { useToneColors } from '../../context/ThemeContext';
import { STATUS_APPEARANCES } from '../../styles/appearances';
import { RADII, SPACING } from '../../styles/tokens';

export function Badge({ label, icon, tone = 'brand' }) {
  const { tint } = useToneColors(tone);
  const color = `${tone}Foreground`;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <AppText variant="micro" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

/** `kind` is a key of STATUS_APPEARANCES, such as 'request' or 'urgency'. */
export function StatusChip({ kind, status }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`common.${kind}Status.${status}`)} {...STATUS_APPEARANCES[kind][status]} />
  );
}

export function VisitStatusChip({ visit }) {
  return <StatusChip kind="visit" status={visit.isOverdue ? 'overdue' : visit.status} />;
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    marginVertical: SPACING.xs / 2,
    borderRadius: RADII.pill,
  },
});
