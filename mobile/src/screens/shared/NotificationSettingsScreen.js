import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { CardList } from '../../components/common/Card';
import { SwitchRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { TOPIC_APPEARANCES } from '../../components/notifications/topicAppearances';
import { useDependencies } from '../../context/DependenciesContext';
import { useOverlays } from '../../context/OverlayContext';
import { useSession } from '../../context/SessionContext';
import {
  useNotificationPermissionQuery,
  useSaveNotificationSettingsMutation,
} from '../../queries/notifications';

const TOPICS_BY_ROLE = {
  owner: ['status', 'quotes', 'completed_work', 'messages', 'reminders', 'billing', 'alerts'],
  crew: ['assignments', 'status', 'completed_work', 'messages'],
  support: ['alerts', 'messages'],
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { system } = useDependencies();
  const { showError } = useOverlays();
  const { data: hasPermission = true } = useNotificationPermissionQuery();
  const saving = useSaveNotificationSettingsMutation();
  // A switch moves at once, and moves back if the change is refused.
  const { pushEnabled, mutedTopics } = saving.isPending ? saving.variables : user;

  function saveSettings(changes) {
    saving.mutate({ pushEnabled, mutedTopics, ...changes }, { onError: showError });
  }

  function setTopicEnabled(topic, isEnabled) {
    const otherTopics = mutedTopics.filter((mutedTopic) => mutedTopic !== topic);
    saveSettings({ mutedTopics: isEnabled ? otherTopics : [...otherTopics, topic] });
  }

  return (
    <Screen title={t('notifications.settings')}>
      {!hasPermission && (
        <Banner
          tone="warning"
          icon="notifications-off"
          message={t('notifications.permissionDenied')}
          onPress={system.openSettings}
        />
      )}
      <CardList>
        <SwitchRow
          icon="notifications"
          title={t('notifications.push')}
          subtitle={t('notifications.pushHint')}
          value={pushEnabled}
          onChange={(isEnabled) => saveSettings({ pushEnabled: isEnabled })}
        />
      </CardList>
      <Section title={t('notifications.topicsTitle')}>
        <CardList>
          {TOPICS_BY_ROLE[user.role].map((topic) => (
            <SwitchRow
              key={topic}
              {...TOPIC_APPEARANCES[topic]}
              title={t(`notifications.topics.${topic}`)}
              value={!mutedTopics.includes(topic)}
              onChange={(isEnabled) => setTopicEnabled(topic, isEnabled)}
            />
          ))}
        </CardList>
        {user.role === 'owner' && (
          <AppText variant="caption">{t('notifications.emailNote')}</AppText>
        )}
      </Section>
    </Screen>
  );
}
