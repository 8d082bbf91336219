import { useTranslation } from 'react-i18next';

import { MemberBadge } from './MemberBadge';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { CardRow } from '../../../components/common/ListRow';
import { ListScreen } from '../../../components/common/ListScreen';
import { useTeamQuery } from '../../../queries/team';

function MemberRow({ member, onPress }) {
  const { t } = useTranslation();
  const { categories = [], photoKey } = member.professional ?? {};
  const trades = categories.map((category) => t(`common.categories.${category}`)).join(', ');
  return (
    <CardRow
      leading={<Avatar name={member.name} photoKey={photoKey} />}
      title={member.name}
      subtitle={trades || member.email}
      badge={<MemberBadge member={member} />}
      onPress={onPress}
    />
  );
}

/** The list is never empty, as it includes the signed-in agent. */
export function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('operator.titles.Team')}
      query={useTeamQuery()}
      listHeader={<AppText color="textSecondary">{t('operator.team.message')}</AppText>}
      renderItem={(member) => (
        <MemberRow
          member={member}
          onPress={() => navigation.navigate('TeamMember', { userId: member.id })}
        />
      )}
      footer={
        <Button
          icon="person-add"
          label={t('operator.team.invite')}
          onPress={() => navigation.navigate('TeamInvitation')}
        />
      }
    />
  );
}
