import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/Button';

export function ChatButton({ threadId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!threadId) return null;
  return (
    <IconButton
      icon="chatbubble-ellipses-outline"
      label={t('support.actions.chat')}
      onPress={() => navigation.navigate('Thread', { threadId })}
    />
  );
}
