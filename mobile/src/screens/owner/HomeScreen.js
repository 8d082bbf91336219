import { useTranslation } from 'react-i18next';

import { FirstPropertyPrompt } from './FirstPropertyPrompt';
import { ActionCard } from './home/ActionCard';
import { PropertyPager } from './home/PropertyPager';
import { ServiceGrid } from './home/ServiceGrid';
import { QueuedRequestCard } from './QueuedRequestCard';
import { VisitCard } from '../../components/cards/VisitCard';
import { HomeCareSection, HomeLeakBanners } from '../../components/care/HomeCareSection';
import { NotificationBell } from '../../components/chat/NotificationBell';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useFormatters } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useHomeQuery } from '../../queries/home';
import { useOperations } from '../../queries/operations';
import { CREATE_REQUEST } from '../../services/requests';
import { getBusinessDate } from '../../utils/dates';
import { getFirstName } from '../../utils/formatters';

const SHORTCUTS = [
  { routeName: 'PropertyForm', icon: 'add-circle', textKey: 'addProperty' },
  { routeName: 'Plans', icon: 'repeat', textKey: 'plans' },
  { routeName: 'Professionals', icon: 'people', textKey: 'professionals' },
  { routeName: 'Billing', icon: 'receipt', textKey: 'billing' },
];

function HomeContent({ home, navigation }) {
  const { t } = useTranslation();
  const queuedRequests = useOperations({ kind: CREATE_REQUEST });

  function openJob(requestId, visitId) {
    if (requestId) navigation.navigate('RequestDetail', { requestId });
    else navigation.navigate('VisitDetail', { visitId });
  }

  return (
    <>
      <HomeLeakBanners home={home} />
      <PropertyPager
        properties={home.properties}
        onOpen={({ id }) => navigation.navigate('Vault', { propertyId: id })}
      />
      <Button
        icon="camera"
        label={t('home.reportProblem')}
        onPress={() => navigation.navigate('NewRequest')}
      />
      {queuedRequests.map((operation) => (
        <QueuedRequestCard key={operation.id} operation={operation} />
      ))}
      {home.actions.length > 0 && (
        <Section title={t('home.needsYou')}>
          {home.actions.map((action) => (
            <ActionCard
              key={action.visitId ?? action.requestId}
              action={action}
              onPress={() => openJob(action.requestId, action.visitId)}
            />
          ))}
        </Section>
      )}
      {home.upcomingVisits.length > 0 && (
        <Section title={t('home.comingUp')}>
          {home.upcomingVisits.map((visit) => (
            <VisitCard
              key={visit.id}
              visit={visit}
              onPress={() => openJob(visit.requestId, visit.id)}
            />
          ))}
        </Section>
      )}
      <HomeCareSection home={home} />
      <Section title={t('home.bookService')}>
        <ServiceGrid
          categories={home.catalogue.items}
          onChoose={(category) => navigation.navigate('NewRequest', { category })}
        />
      </Section>
      <Section title={t('home.more')}>
        <CardList>
          {SHORTCUTS.map(({ routeName, icon, textKey }) => (
            <ListRow
              key={routeName}
              icon={icon}
              title={t(`home.shortcuts.${textKey}.title`)}
              subtitle={t(`home.shortcuts.${textKey}.subtitle`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </CardList>
      </Section>
    </>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { user } = useSession();
  return (
    <Screen
      isTab
      eyebrow={formatDate(getBusinessDate(), 'full')}
      title={t('home.greeting', { name: getFirstName(user.name) })}
      headerAction={<NotificationBell />}
      query={useHomeQuery()}
    >
      {(home) =>
        home.properties.length > 0 ? (
          <HomeContent home={home} navigation={navigation} />
        ) : (
          <FirstPropertyPrompt />
        )
      }
    </Screen>
  );
}
