import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { StatusChip } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/common/Layout';
import { Photo } from '../../../components/common/Photo';
import { ProgressBar } from '../../../components/common/Progress';
import { useErrorMessage } from '../../../components/common/useErrorMessage';
import { useFormatters } from '../../../context/LocaleContext';
import { LOG_COLOUR_APPEARANCES } from '../../../styles/logEntryAppearances';
import { SPACING } from '../../../styles/tokens';
import { joinParts } from '../../../utils/formatters';

const ICON_TILE_SIZE = 40;

function TimelineCard({ icon, tone, title, subtitle, photoKeys = [], children, ...cardProps }) {
  return (
    <Row align="flex-start">
      <IconTile icon={icon} tone={tone} size={ICON_TILE_SIZE} />
      <Card style={styles.card} {...cardProps}>
        <Column gap="none">
          <AppText variant="row" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption">{subtitle}</AppText>
        </Column>
        {children}
        {photoKeys.length > 0 && (
          <Row gap="sm">
            {photoKeys.map((fileKey, index) => (
              <Photo key={index} fileKey={fileKey} style={styles.photo} />
            ))}
          </Row>
        )}
      </Card>
    </Row>
  );
}

export function DocumentCard({ document, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatBytes } = useFormatters();
  return (
    <TimelineCard
      icon="document-text"
      title={document.title}
      subtitle={joinParts(
        formatDate(document.date, 'short'),
        document.hasThumbnail ? t('vault.document.image') : 'PDF',
        formatBytes(document.sizeBytes),
      )}
      photoKeys={document.hasThumbnail ? [document.fileKey] : []}
      onPress={onPress}
    />
  );
}

export function LogEntryCard({ entry, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatCents } = useFormatters();
  const totalCents = entry.visit?.totalCents;
  return (
    <TimelineCard
      {...LOG_COLOUR_APPEARANCES[entry.colour]}
      title={entry.title}
      subtitle={joinParts(
        formatDate(entry.date, 'short'),
        t(`vault.kinds.${entry.kind}`),
        totalCents && formatCents(totalCents),
      )}
      photoKeys={entry.visit?.photos.map(({ fileKey }) => fileKey)}
      accessibilityHint={t(`vault.colours.${entry.colour}`)}
      onPress={onPress}
    >
      {!entry.visit && entry.body !== '' && (
        <AppText variant="caption" color="textPrimary" numberOfLines={2}>
          {entry.body}
        </AppText>
      )}
    </TimelineCard>
  );
}

/** A document or log entry that is still in the write queue. */
export function OperationCard({ operation: { body, status, progress, errorCode } }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const hasFailed = status === 'failed';
  return (
    <TimelineCard
      icon="cloud-upload"
      tone={hasFailed ? 'error' : 'warning'}
      title={body.title}
      subtitle={hasFailed ? getErrorMessage({ code: errorCode }) : formatDate(body.date, 'short')}
      onPress={() => navigation.navigate('Outbox')}
    >
      <Row>
        <StatusChip kind="operation" status={status} />
      </Row>
      {progress !== undefined && <ProgressBar progress={progress} />}
    </TimelineCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.sm },
  photo: { width: 88, height: 64 },
});
