import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/common/Badge';

const STANDING_APPEARANCES = {
  invited: { icon: 'mail', tone: 'info' },
  deactivated: { icon: 'close-circle', tone: 'neutral' },
  support: { icon: 'headset', tone: 'brand' },
  vetted: { icon: 'shield-checkmark', tone: 'success' },
  unvetted: { icon: 'alert-circle', tone: 'warning' },
};

/** Returns the member's status, or for an active one what they may do. */
export function getMemberStanding({ status, professional }) {
  if (status !== 'active') return status;
  if (!professional) return 'support';
  return professional.vetted ? 'vetted' : 'unvetted';
}

export function MemberBadge({ member }) {
  const { t } = useTranslation();
  const standing = getMemberStanding(member);
  return (
    <Badge {...STANDING_APPEARANCES[standing]} label={t(`operator.team.standings.${standing}`)} />
  );
}
