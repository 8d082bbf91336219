import { useTranslation } from 'react-i18next';

import { getMemberStanding, MemberBadge } from './MemberBadge';
import { MemberPhotoButtons } from './MemberPhotoButtons';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Badge } from '../../../components/common/Badge';
import { Button, IconButton } from '../../../components/common/Button';
import { Card, CardList } from '../../../components/common/Card';
import { Column, Row } from '../../../components/common/Layout';
import { ListRow, SwitchRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { useAction } from '../../../components/common/useAction';
import {
  useMemberActionMutation,
  useTeamMemberQuery,
  useUpdateMemberMutation,
} from '../../../queries/team';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';
import { SIZES } from '../../../styles/tokens';

const AVATAR_SIZE = SIZES.thumbnail * 1.5;
const ACTION_BUTTONS = {
  resend_invitation: { path: 'resend-invitation', icon: 'paper-plane', variant: 'primary' },
  reactivate: { path: 'reactivate', icon: 'refresh', variant: 'primary' },
  deactivate: { path: 'deactivate', icon: 'close-circle', variant: 'destructive' },
};

/** `action` is 'deactivate' or 'unvet', which both return the member's visits to the queue. */
function buildReleaseConfirmation(t, { name, openVisitCount: count }, action) {
  const sentences = [
    t(`operator.team.${action}Message`),
    count > 0 && t('operator.team.visitsReturn', { count }),
  ];
  return {
    title: t(`operator.team.${action}Title`, { name }),
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: t(`operator.team.${action}Confirm`),
    isDestructive: true,
  };
}

function MemberActionButton({ member, action }) {
  const { t } = useTranslation();
  const { path, ...appearance } = ACTION_BUTTONS[action];
  const buttonAction = useAction(useMemberActionMutation(member.id, path).mutateAsync, {
    confirmation: action === 'deactivate' && buildReleaseConfirmation(t, member, action),
    successMessage: t(`operator.team.results.${action}`),
  });
  return <Button label={t(`operator.team.actions.${action}`)} {...appearance} {...buttonAction} />;
}

function ProfessionalDetails({ member, navigation }) {
  const { t } = useTranslation();
  const { vetted, bio, categories } = member.professional;
  const updateMember = useUpdateMemberMutation(member.id);
  const vettingAction = useAction((isVetted) => updateMember.mutateAsync({ vetted: isVetted }), {
    confirmation: vetted && buildReleaseConfirmation(t, member, 'unvet'),
    hasHaptic: true,
  });
  return (
    <>
      <Card>
        <AppText color={bio ? 'textPrimary' : 'textSecondary'}>
          {bio || t('operator.team.noBio')}
        </AppText>
        {categories.length > 0 && (
          <Row wrap gap="sm">
            {categories.map((category) => (
              <Badge
                key={category}
                {...CATEGORY_APPEARANCES[category]}
                label={t(`common.categories.${category}`)}
              />
            ))}
          </Row>
        )}
        <MemberPhotoButtons member={member} />
      </Card>
      <CardList>
        <SwitchRow
          icon="shield-checkmark"
          tone="success"
          title={t('operator.fields.vetted')}
          subtitle={t('operator.team.vettedHint')}
          value={vetted}
          disabled={vettingAction.isLoading}
          onChange={vettingAction.onPress}
        />
        <ListRow
          icon="calendar"
          title={t('operator.team.daysOff')}
          onPress={() =>
            navigation.navigate('DaysOff', { crewId: member.id, crewName: member.name })
          }
        />
      </CardList>
    </>
  );
}

export function TeamMemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const query = useTeamMemberQuery(userId);
  const primaryAction = query.data?.allowedActions.find((action) => action !== 'deactivate');
  return (
    <Screen
      title={query.data && t(`operator.team.roles.${query.data.role}`)}
      query={query}
      headerAction={
        <IconButton
          icon="create-outline"
          label={t('operator.team.edit')}
          onPress={() => navigation.navigate('TeamMemberForm', { userId })}
        />
      }
      footer={primaryAction && <MemberActionButton member={query.data} action={primaryAction} />}
    >
      {(member) => (
        <>
          <Column gap="xs" align="center">
            <Avatar
              name={member.name}
              photoKey={member.professional?.photoKey}
              size={AVATAR_SIZE}
            />
            <AppText variant="title" align="center">
              {member.name}
            </AppText>
            <AppText variant="caption" selectable>
              {member.email}
            </AppText>
            <Row wrap gap="sm" justify="center">
              <MemberBadge member={member} />
              {member.openVisitCount > 0 && (
                <Badge
                  icon="calendar"
                  label={t('operator.team.openVisits', { count: member.openVisitCount })}
                />
              )}
            </Row>
            <AppText color="textSecondary" align="center">
              {t(`operator.team.standingMessages.${getMemberStanding(member)}`)}
            </AppText>
          </Column>
          {member.professional && <ProfessionalDetails member={member} navigation={navigation} />}
          {member.allowedActions.includes('deactivate') && (
            <MemberActionButton member={member} action="deactivate" />
          )}
        </>
      )}
    </Screen>
  );
}
