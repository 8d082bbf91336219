import { useTranslation } from 'react-i18next';

import { usePhasePhoto } from './usePhasePhoto';
import { useSharingConsent } from '../../../components/cards/PositionSharing';
import { Button } from '../../../components/common/Button';
import { useAction } from '../../../components/common/useAction';
import { useCurrentPosition } from '../../../components/common/useCurrentPosition';
import { useWriteQueue } from '../../../context/DataContext';
import { EVENT_PHASES, getWorkStage } from '../../../offline/visitProgress';
import {
  buildCheckInOperation,
  buildDepartureOperation,
  buildEventOperation,
} from '../../../services/visitWork';

// The first step of a stage is its primary action.
const STEPS_BY_STAGE = {
  scheduled: ['depart', 'checkIn'],
  en_route: ['checkIn'],
  arrived: ['start'],
  working: ['finish', 'pause'],
  paused: ['resume', 'finish'],
};
const STEP_ICONS = {
  depart: 'navigate',
  checkIn: 'location',
  retryCheckIn: 'refresh',
  start: 'camera',
  pause: 'pause',
  resume: 'play',
  finish: 'camera',
};

export function hasNextSteps(visit) {
  return getWorkStage(visit) in STEPS_BY_STAGE;
}

function StepButton({ visit, step, variant }) {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const askSharingConsent = useSharingConsent();
  const getCurrentPosition = useCurrentPosition();
  const takePhasePhoto = usePhasePhoto();

  /** Returns null when the location permission is denied. */
  async function buildOperation() {
    if (step in EVENT_PHASES) {
      const photo = await takePhasePhoto(EVENT_PHASES[step]);
      return buildEventOperation(visit, step, photo, new Date().toISOString());
    }
    if (step === 'depart') {
      await askSharingConsent();
      return buildDepartureOperation(visit);
    }
    const position = await getCurrentPosition();
    if (!position) return null;
    const operation = buildCheckInOperation(visit, position, new Date().toISOString());
    // A crew that skipped "On my way" has not been asked yet.
    if (visit.status === 'scheduled') await askSharingConsent();
    return operation;
  }

  const action = useAction(
    async () => {
      const operation = await buildOperation();
      if (operation) await queue.enqueueOperation(operation);
    },
    { hasHaptic: true },
  );
  return (
    <Button variant={variant} icon={STEP_ICONS[step]} label={t(`crew.steps.${step}`)} {...action} />
  );
}

export function NextSteps({ visit }) {
  const stage = getWorkStage(visit);
  const canRetryCheckIn = stage === 'arrived' && visit.checkIn?.verified === false;
  const steps = [...STEPS_BY_STAGE[stage], ...(canRetryCheckIn ? ['retryCheckIn'] : [])];
  return steps.map((step, index) => (
    <StepButton
      key={step}
      visit={visit}
      step={step}
      variant={index === 0 ? 'primary' : 'secondary'}
    />
  ));
}
