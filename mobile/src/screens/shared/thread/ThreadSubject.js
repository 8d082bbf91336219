import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getThreadAppearance } from '../../../components/chat/ThreadCard';
import { AppText } from '../../../components/common/AppText';
import { Icon, IconTile } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/common/Layout';
import { Touchable } from '../../../components/common/Touchable';
import { getRecordRoute } from '../../../components/notifications/recordRoutes';
import { useSession } from '../../../context/SessionContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { SPACING } from '../../../styles/tokens';
import { getFirstName, joinParts } from '../../../utils/formatters';

const TILE_SIZE = 40;

/** What the thread is about and who reads it. For a request, it opens the request or the job. */
export function ThreadSubject({ thread }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { user } = useSession();
  const navigation = useNavigation();
  const route =
    user.role === 'crew'
      ? thread.visitId && getRecordRoute(user.role, 'visits', thread.visitId)
      : thread.requestId && getRecordRoute(user.role, 'requests', thread.requestId);
  const names = [thread.userName, thread.crewName].filter(Boolean).map(getFirstName);
  const content = (
    <Row style={styles.bar}>
      <IconTile {...getThreadAppearance(thread)} size={TILE_SIZE} />
      <Column flex gap="none">
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {thread.subject}
        </AppText>
        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {joinParts(thread.propertyName, [...names, t('chat.roles.support')].join(', '))}
        </AppText>
      </Column>
      {route && <Icon name="chevron-forward" color="textSecondary" />}
    </Row>
  );
  return route ? (
    <Touchable onPress={() => navigation.navigate(route.name, route.params, { pop: true })}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
}));
