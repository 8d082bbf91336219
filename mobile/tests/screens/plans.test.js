import { screen, waitFor } from '@testing-library/react-native';

import { failWith, NETWORK_FAILURE } from '../../dev/fakes/api';
import { createFakeStorage } from '../../dev/fakes/storage';
import { GettingInCard } from '../../src/components/cards/GettingInCard';
import { createAccessStorage } from '../../src/offline/accessStorage';
import { KeyHoldingFormScreen } from '../../src/screens/owner/keys/KeyHoldingFormScreen';
import { PlanFormScreen } from '../../src/screens/owner/plans/PlanFormScreen';
import { PlanDetailScreen } from '../../src/screens/shared/plans/PlanDetailScreen';
import { pressControl } from '../support/interactions';
import { buildPage, buildRecord } from '../support/records';
import { renderScreen } from '../support/renderScreen';

const properties = buildPage('PropertyResponse', [{ name: 'Villa Azahar' }]);

function buildPreview(priceCents) {
  const offers = [{ type: 'pool', priceCents }];
  return buildRecord('PlanPreview', { offers, visitTimes: ['2027-01-14T08:00:00Z'] });
}

describe('New plan', () => {
  it('shows the new price when the confirmed one has changed', async () => {
    const { api } = await renderScreen(PlanFormScreen, {
      responses: {
        list_properties: properties,
        preview_plans: buildPreview(6500),
        create_plan: failWith(409, 'price_changed'),
      },
    });
    await screen.findByText('€65 per visit');
    api.responses.preview_plans = buildPreview(7000);

    await pressControl('Start plan, €65.00 per visit');

    expect(await screen.findByText(/The price has just changed/)).toBeOnTheScreen();
    expect(await screen.findByText('Start plan, €70.00 per visit')).toBeOnTheScreen();
    expect(api.listCalls('create_plan')[0].body.expectedPriceCents).toBe(6500);
  });

  it('asks for a property first when the owner has none', async () => {
    await renderScreen(PlanFormScreen, {
      responses: { list_properties: buildPage('PropertyResponse') },
    });

    expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
  });
});

describe('Plan', () => {
  it('leads to Billing instead of Resume while it is suspended', async () => {
    const fields = { status: 'paused', isSuspended: true, allowedActions: ['cancel'] };
    const plan = buildRecord('PlanResponse', fields);
    const { navigations } = await renderScreen(PlanDetailScreen, {
      params: { planId: plan.id },
      responses: { get_plan: plan, list_visits: buildPage('VisitDetail') },
    });

    await pressControl('See unpaid invoices');

    expect(navigations).toMatchObject([{ name: 'Billing' }]);
  });
});

describe('Key-holding sign-up', () => {
  it('allows no fewer than one key', async () => {
    await renderScreen(KeyHoldingFormScreen, {
      responses: { list_properties: properties, get_key_holding_offer: { feeCents: 12000 } },
    });

    await pressControl('Fewer: Number of keys');

    expect(screen.getByRole('button', { name: 'Fewer: Number of keys' })).toBeDisabled();
  });
});

const TEXT = 'Gate 4821#';
const access = buildRecord('VisitAccess', { text: TEXT, expiresAt: '2199-01-01T00:00:00Z' });

function listStoredValues(storage) {
  return [...storage.entries.values()].join();
}

describe('Getting in', () => {
  function renderCard(status, options) {
    const CardScreen = () => <GettingInCard visit={{ id: access.visitId, status }} />;
    return renderScreen(CardScreen, { user: { role: 'crew' }, ...options });
  }

  async function downloadAccess() {
    const responses = { list_visit_access: buildPage('VisitAccess', [access]) };
    const phone = await renderCard('scheduled', { responses });
    await screen.findByRole('button', { name: 'Show' });
    return phone;
  }

  function restartCard(phone, status, response) {
    screen.unmount();
    phone.api.responses.list_visit_access = response;
    return renderCard(status, { phone });
  }

  it('hides the codes until Show is pressed', async () => {
    await downloadAccess();
    expect(screen.queryByText(TEXT)).toBeNull();

    await pressControl('Show');

    expect(screen.getByText(TEXT)).toBeOnTheScreen();
  });

  it('shows the codes after a restart with no signal', async () => {
    await restartCard(await downloadAccess(), 'on_site', NETWORK_FAILURE);

    await pressControl('Show');

    expect(screen.getByText(TEXT)).toBeOnTheScreen();
  });

  it.each([
    ['the visit is finished offline', 'finished', NETWORK_FAILURE],
    ['the server no longer lists the visit', 'scheduled', buildPage('VisitAccess')],
  ])('deletes the codes when %s', async (_, status, response) => {
    const phone = await downloadAccess();
    expect(listStoredValues(phone.fakes.secureStore)).toContain(TEXT);

    await restartCard(phone, status, response);

    await waitFor(() => expect(listStoredValues(phone.fakes.secureStore)).not.toContain(TEXT));
  });

  it('says that the codes are not on the phone when they could not be downloaded', async () => {
    await renderCard('scheduled', { responses: { list_visit_access: NETWORK_FAILURE } });

    expect(await screen.findByText(/Not on this phone yet/)).toBeOnTheScreen();
  });
});

describe('createAccessStorage', () => {
  it('deletes an entry that has expired', async () => {
    const secureStore = createFakeStorage();
    const storage = createAccessStorage(secureStore, 'crew-1');
    await storage.replaceEntries([{ ...access, expiresAt: '2020-01-01T00:00:00Z' }]);

    await storage.deleteExpiredEntries();

    expect(listStoredValues(secureStore)).not.toContain(TEXT);
  });

  it('gives another user nothing', async () => {
    const secureStore = createFakeStorage();
    await createAccessStorage(secureStore, 'crew-1').replaceEntries([access]);

    expect(await createAccessStorage(secureStore, 'crew-2').loadEntry(access.visitId)).toBeNull();
  });

  it('ignores a download that completes after the erasure', async () => {
    const secureStore = createFakeStorage();
    const storage = createAccessStorage(secureStore, 'crew-1');

    await Promise.all([storage.eraseStorage(), storage.replaceEntries([access])]);

    expect(secureStore.entries.size).toBe(0);
  });
});
