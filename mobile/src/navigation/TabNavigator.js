import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { createThemedStyles } from '../context/ThemeContext';
import { useUnreadMessageCount } from '../queries/threads';
import { AccountScreen } from '../screens/shared/AccountScreen';
import { ChatsScreen } from '../screens/shared/ChatsScreen';
import { RADII, SPACING } from '../styles/tokens';

const Tabs = createBottomTabNavigator();

export const CHATS_TAB = { name: 'Chats', icon: 'chatbubbles', component: ChatsScreen };
export const ACCOUNT_TAB = { name: 'Account', icon: 'person', component: AccountScreen };

function TabButton({ tab, isSelected, badgeCount, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t(`common.tabs.${tab.name}`);
  const color = isSelected ? 'brandForeground' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount ? t('common.tabWithUnread', { label, count: badgeCount }) : label}
      // The label barely scales, so iOS shows it enlarged on a long press, as its own tab bar does.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={styles.tab}
      onPress={onPress}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="micro" color="onBrand" allowFontScaling={false}>
              {badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Touchable>
  );
}

function TabBar({ tabs, state, navigation, insets }) {
  const unreadCount = useUnreadMessageCount();
  return (
    <View role="tablist" style={[useStyles().bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={state.index === index}
          badgeCount={tab === CHATS_TAB ? unreadCount : 0}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

/** `tabs` are `{name, icon, component}`. */
export function TabNavigator({ tabs }) {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 30,
    borderRadius: RADII.photo,
  },
  selectedPill: { backgroundColor: colors.brandTint },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: 2,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.brand,
  },
}));
