import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import {
  PositionSharingBanner,
  usePositionSharingSync,
} from '../../src/components/cards/PositionSharing';
import { TrackingCard } from '../../src/components/cards/TrackingCard';
import { Button } from '../../src/components/common/Button';
import { pressControl } from '../support/interactions';
import { buildRecord } from '../support/records';
import { renderLiveScreen } from '../support/renderLiveScreen';
import { renderScreen } from '../support/renderScreen';

describe('Tracking', () => {
  const property = { lat: 36.5957, lng: -4.6373 };
  const visit = buildRecord('VisitSummary', { status: 'en_route', crewName: 'Mateo', property });

  function SharingScreen({ route: { params } }) {
    usePositionSharingSync([params.visit]);
    return <PositionSharingBanner visit={params.visit} />;
  }

  async function startSharing() {
    const phone = await renderScreen(SharingScreen, { params: { visit } });
    await pressControl(/not being shared/);
    const wasStartedBeforeConsent = phone.fakes.locationUpdates.isStarted;
    await pressControl('Share during jobs');
    await screen.findByText('Sharing your position until you finish');
    return { phone, wasStartedBeforeConsent };
  }

  it('follows position frames, and says when the position is old', async () => {
    const { socketServer } = await renderLiveScreen(() => <TrackingCard visit={visit} />, {
      responses: {
        get_tracking: { position: { ...property, visitId: visit.id, at: '2024-01-01T09:00:00Z' } },
      },
    });
    await screen.findByText('Not live');

    const position = { visitId: visit.id, lat: 36.5993, lng: -4.6373, at: new Date() };
    socketServer.emitFrame({ type: 'position', ...position });

    expect(await screen.findByText('400 m from the property')).toBeOnTheScreen();
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  it('starts sharing only once the crew has been told', async () => {
    const { phone, wasStartedBeforeConsent } = await startSharing();

    expect([wasStartedBeforeConsent, phone.fakes.locationUpdates.isStarted]).toEqual([false, true]);
  });

  it('shares for the job that the crew last set off to', async () => {
    const { phone } = await startSharing();
    screen.unmount();
    const earlierVisit = { ...visit, id: randomUUID(), scheduledAt: '2024-01-01T09:00:00Z' };
    function TwoJobsScreen() {
      const [status, setStatus] = useState('scheduled');
      usePositionSharingSync([visit, { ...earlierVisit, status }]);
      return (
        <>
          <Button label="On my way" onPress={() => setStatus('en_route')} />
          <PositionSharingBanner visit={visit} />
        </>
      );
    }
    await renderScreen(TwoJobsScreen, { phone });

    await pressControl('On my way');

    expect(await screen.findByText(/shared for another job/)).toBeOnTheScreen();
  });

  it.each([
    ['is finished', { status: 'finished' }],
    ['stays paused past its day', { status: 'paused', scheduledAt: '2024-01-01T09:00:00Z' }],
  ])('stops sharing when the visit %s', async (_, changes) => {
    const { phone } = await startSharing();
    screen.unmount();

    await renderScreen(SharingScreen, { phone, params: { visit: { ...visit, ...changes } } });

    await waitFor(() => expect(phone.fakes.locationUpdates.isStarted).toBe(false));
  });
});
