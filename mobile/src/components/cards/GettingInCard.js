import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KeySignInButton, KeySignOutButton } from './KeySetButtons';
import { useSession } from '../../context/SessionContext';
import { useVisitAccess } from '../../queries/accessNotes';
import { useCarriedKeySetsQuery } from '../../queries/keyHoldings';
import { joinParts } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Layout';
import { CardRow, ListRow } from '../common/ListRow';

const ACTIVE_STATUSES = ['scheduled', 'en_route', 'on_site', 'paused'];

function KeySetAction({ keySet }) {
  const { t } = useTranslation();
  const { user } = useSession();
  if (!keySet.signedOutAt) return <KeySignOutButton variant="tinted" tag={keySet.tag} />;
  if (keySet.holderId === user.id) return <KeySignInButton variant="tinted" tag={keySet.tag} />;
  return <Banner tone="warning" icon="key" message={t('keys.gettingIn.heldByOther')} />;
}

function AccessDetails({ access: { text, keySet } }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Card>
      <ListRow
        icon="key"
        title={t('keys.gettingIn.title')}
        subtitle={joinParts(keySet && t('keys.tag', keySet), text && t('keys.notes.title'))}
        badge={
          <Button
            isCompact
            variant="tinted"
            label={t(isRevealed ? 'keys.gettingIn.hide' : 'keys.gettingIn.show')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        }
      />
      {isRevealed && Boolean(text) && (
        <>
          <Divider />
          <AppText variant="row">{text}</AppText>
          <AppText variant="caption">{t('keys.gettingIn.notice')}</AppText>
        </>
      )}
      {isRevealed && keySet && <KeySetAction keySet={keySet} />}
    </Card>
  );
}

function CarriedKeysReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: keySets = [] } = useCarriedKeySetsQuery();
  if (keySets.length === 0) return null;
  return (
    <CardRow
      icon="key"
      tone="warning"
      title={t('keys.carried.reminder')}
      subtitle={joinParts(...keySets.map(({ tag }) => tag))}
      onPress={() => navigation.navigate('CarriedKeys')}
    />
  );
}

/** The codes and keys for the crew's `visit`, whose status includes the steps that are queued. */
export function GettingInCard({ visit }) {
  const { t } = useTranslation();
  const hasEnded = !ACTIVE_STATUSES.includes(visit.status);
  const { access, syncQuery } = useVisitAccess(visit.id, hasEnded);
  if (hasEnded) return <CarriedKeysReminder />;
  if (access?.text || access?.keySet) return <AccessDetails access={access} />;

  const rowProps = { icon: 'key', tone: 'neutral', title: t('keys.gettingIn.title') };
  if (access) return <CardRow {...rowProps} subtitle={t('keys.gettingIn.none')} />;
  if (access === undefined || syncQuery.isPending)
    return <CardRow {...rowProps} subtitle={t('common.loading')} />;
  if (syncQuery.isError) {
    const subtitle = t('keys.gettingIn.notDownloaded');
    return <CardRow {...rowProps} subtitle={subtitle} onPress={() => syncQuery.refetch()} />;
  }
  return <CardRow {...rowProps} subtitle={t('keys.gettingIn.notYet')} />;
}
