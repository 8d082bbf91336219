import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { RADII, SIZES, SPACING } from '../../styles/tokens';
import { joinParts } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Icon, IconTile } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Photo } from '../common/Photo';
import { ProgressBar } from '../common/Progress';
import { Touchable } from '../common/Touchable';

const PHOTO_WIDTH = 220;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;
const STATUS_APPEARANCES = {
  sending: { icon: 'time-outline', color: 'textSecondary' },
  waiting: { icon: 'cloud-upload', color: 'warningForeground' },
  failed: { icon: 'alert-circle', color: 'errorForeground' },
  sent: { icon: 'checkmark', color: 'textSecondary' },
  read: { icon: 'checkmark-done', color: 'brandForeground' },
};

function Attachment({ file, color, isDownloading }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatBytes } = useFormatters();
  if (file.isImage) {
    const aspectRatio = Math.min(
      Math.max(file.aspectRatio ?? 1, MIN_ASPECT_RATIO),
      MAX_ASPECT_RATIO,
    );
    return <Photo fileKey={file.fileKey} uri={file.uri} style={[styles.photo, { aspectRatio }]} />;
  }
  return (
    <Row style={styles.padded}>
      {isDownloading ? (
        <ActivityIndicator color={colors[color]} style={styles.spinner} />
      ) : (
        <IconTile icon="document-text" />
      )}
      <Column gap="none" style={styles.fileDetails}>
        <AppText variant="row" color={color} numberOfLines={3}>
          {file.name}
        </AppText>
        {Boolean(file.size) && (
          <AppText variant="caption" color={color}>
            {formatBytes(file.size)}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

function DeliveryLine({ entry: { sentAt, deliveryStatus, operation } }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { icon, color = 'textSecondary' } = STATUS_APPEARANCES[deliveryStatus] ?? {};
  return (
    <Row gap="xs" style={useStyles().note}>
      <AppText variant="micro" color={color}>
        {joinParts(
          !operation && formatTime(sentAt),
          deliveryStatus && t(`chat.statuses.${deliveryStatus}`),
        )}
      </AppText>
      {icon && <Icon name={icon} color={color} size={SIZES.smallIcon} />}
    </Row>
  );
}

/** `entry` is a ChatEntry. A file or a queued message can be pressed. */
export function MessageBubble({ entry, isLastOfGroup, isDownloading, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { author, text, file, deliveryStatus, operation } = entry;
  const isOwn = deliveryStatus !== null;
  const color = isOwn ? 'onBrand' : 'textPrimary';
  const tailStyle = isOwn ? styles.ownTail : styles.receivedTail;
  const bubble = (
    <View style={[styles.bubble, isOwn ? styles.own : styles.received, isLastOfGroup && tailStyle]}>
      {file && <Attachment file={file} color={color} isDownloading={isDownloading} />}
      {Boolean(text) && (
        <AppText selectable={!operation} color={color} style={styles.padded}>
          {text}
        </AppText>
      )}
    </View>
  );
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      {!isOwn && entry.isFirstOfGroup && (
        <AppText variant="label" color="brandForeground" style={styles.note}>
          {joinParts(author.name, t(`chat.roles.${author.role}`))}
        </AppText>
      )}
      {file || operation ? (
        <Touchable
          aria-label={file?.isImage ? t('chat.photo') : undefined}
          style={styles.target}
          onPress={() => onPress(entry)}
        >
          {bubble}
        </Touchable>
      ) : (
        bubble
      )}
      {operation?.progress !== undefined && <ProgressBar progress={operation.progress} />}
      <DeliveryLine entry={entry} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { maxWidth: '100%' },
  bubble: { maxWidth: '100%', overflow: 'hidden', borderRadius: RADII.control, borderWidth: 1 },
  own: { borderColor: colors.brand, backgroundColor: colors.brand },
  received: { borderColor: colors.outline, backgroundColor: colors.surface },
  ownTail: { borderBottomRightRadius: SPACING.xs },
  receivedTail: { borderBottomLeftRadius: SPACING.xs },
  padded: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
  photo: { width: PHOTO_WIDTH, borderRadius: 0 },
  spinner: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  fileDetails: { flexShrink: 1 },
  note: { paddingHorizontal: SPACING.xs },
}));
