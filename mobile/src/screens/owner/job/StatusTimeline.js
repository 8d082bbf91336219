import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/common/Layout';
import { useFormatters } from '../../../context/LocaleContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { STATUS_APPEARANCES } from '../../../styles/appearances';
import { SPACING } from '../../../styles/tokens';

const MARKER_SIZE = 32;

export function StatusTimeline({ history }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Card style={styles.card}>
      {history.map(({ status, at }, index) => {
        const hasNext = index < history.length - 1;
        return (
          <Row key={index} align="stretch">
            <Column gap="none" align="center">
              <IconTile size={MARKER_SIZE} {...STATUS_APPEARANCES.request[status]} />
              {hasNext && <View style={styles.connector} />}
            </Column>
            <Column flex gap="none" style={hasNext && styles.spaced}>
              <AppText variant="label">{t(`common.requestStatus.${status}`)}</AppText>
              <AppText variant="caption">{formatDateTime(at)}</AppText>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0 },
  connector: { flex: 1, width: 2, backgroundColor: colors.outline },
  spaced: { paddingBottom: SPACING.gap },
}));
