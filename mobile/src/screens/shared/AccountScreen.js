import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LanguageRow, ThemeRow } from './account/PreferenceRows';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Badge } from '../../components/common/Badge';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/Card';
import { CardRow, ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useSignOutAction } from '../../components/common/useSignOutAction';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { useLatestExportQuery } from '../../queries/account';
import { useOperations } from '../../queries/operations';
import { getUnconfirmedEmail } from '../../services/account';
import { SIZES } from '../../styles/tokens';

const SERVICE_LINKS = {
  owner: [
    { route: 'Billing', icon: 'card', tone: 'info' },
    { route: 'BillingDetails', icon: 'receipt', tone: 'info' },
    { route: 'Plans', icon: 'repeat', tone: 'success' },
    { route: 'KeyHoldings', icon: 'key', tone: 'warning' },
    { route: 'Professionals', icon: 'people' },
  ],
  crew: [{ route: 'CarriedKeys', icon: 'key', tone: 'warning' }],
};

function LinkRow({ route, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t(`account.routes.${route}`)}
      onPress={() => navigation.navigate(route)}
      {...rowProps}
    />
  );
}

function OutboxRow() {
  const count = useOperations().length;
  const badge = count > 0 && <Badge tone="warning" label={String(count)} />;
  return <LinkRow route="Outbox" icon="cloud-upload" badge={badge} />;
}

function ExportRow() {
  const { t } = useTranslation();
  const isReady = useLatestExportQuery().data?.status === 'ready';
  const badge = isReady && (
    <Badge tone="success" icon="checkmark" label={t('account.export.readyBadge')} />
  );
  return <LinkRow route="DataExport" icon="download" badge={badge} />;
}

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { appVersion } = useDependencies();
  const signOut = useSignOutAction();
  const unconfirmedEmail = getUnconfirmedEmail(user);
  const serviceLinks = SERVICE_LINKS[user.role];
  return (
    <Screen isTab title={t('common.tabs.Account')}>
      <CardRow
        leading={<Avatar name={user.name} size={SIZES.thumbnail} />}
        title={user.name}
        subtitle={user.email}
        onPress={() => navigation.navigate('Profile')}
      />
      {unconfirmedEmail && (
        <Banner
          tone="warning"
          icon="mail-unread"
          message={t('account.email.reminder', { email: unconfirmedEmail })}
          onPress={() => navigation.navigate('EmailConfirmation')}
        />
      )}
      {serviceLinks && (
        <CardList>
          {serviceLinks.map((link) => (
            <LinkRow key={link.route} {...link} />
          ))}
        </CardList>
      )}
      <Section title={t('account.sections.app')}>
        <CardList>
          <LinkRow route="NotificationSettings" icon="notifications" />
          <LanguageRow />
          <ThemeRow />
          <OutboxRow />
        </CardList>
      </Section>
      <Section title={t('account.sections.security')}>
        <CardList>
          <LinkRow route="EmailChange" icon="mail" />
          <LinkRow route="PasswordChange" icon="lock-closed" />
          <ExportRow />
          <LinkRow route="AccountDeletion" icon="trash" tone="error" />
        </CardList>
      </Section>
      <Button variant="secondary" icon="log-out" label={t('account.signOut')} {...signOut} />
      <AppText variant="caption" align="center">
        {t('account.version', { version: appVersion })}
      </AppText>
    </Screen>
  );
}
