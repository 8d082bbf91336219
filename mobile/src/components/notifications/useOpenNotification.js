import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getRecordRoute } from './recordRoutes';
import { useSession } from '../../context/SessionContext';

/** Returns the function that opens a notification's record, or the feed if it has no screen. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const { role } = useSession().user;
  return useCallback(
    ({ resource, resourceId }) => {
      const { name, params } = getRecordRoute(role, resource, resourceId) ?? {};
      navigation.navigate(name ?? 'Notifications', params, { pop: name === 'Tabs' });
    },
    [navigation, role],
  );
}
