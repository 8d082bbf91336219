import { screen, waitFor } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../../dev/fakes/api';
import { Button } from '../../src/components/common/Button';
import { useSignOutAction } from '../../src/components/common/useSignOutAction';
import { useSession } from '../../src/context/SessionContext';
import { createOperationStorage } from '../../src/offline/operationStorage';
import { useHomeQuery } from '../../src/queries/home';
import { pressControl } from '../support/interactions';
import { buildRecord } from '../support/records';
import { createFakePhone, renderScreen } from '../support/renderScreen';

function SignOutButton() {
  useHomeQuery();
  return <Button label="Sign out" {...useSignOutAction()} />;
}

function SignedInScreen() {
  return useSession().user ? <SignOutButton /> : null;
}

describe('signing out', () => {
  it('erases the token, the user and the read cache', async () => {
    const { fakes, user } = await renderScreen(SignedInScreen, {
      responses: { get_home: buildRecord('HomeResponse') },
    });
    await waitFor(() => expect(fakes.storage.entries.has(`readCache:${user.id}`)).toBe(true));

    await pressControl('Sign out');

    await waitFor(() =>
      expect([...fakes.storage.entries, ...fakes.secureStore.entries]).toEqual([]),
    );
  });

  it('asks first while an operation is unsent', async () => {
    const phone = await createFakePhone({ responses: { record_departure: NETWORK_FAILURE } });
    const operation = { id: 'id', sequence: 0, status: 'pending', path: '/visits/id/depart' };
    await createOperationStorage(phone.fakes, phone.user.id).insertOperation(operation);
    await renderScreen(SignedInScreen, { phone });
    await waitFor(() => expect(phone.api.listCalls('record_departure')).not.toEqual([]));

    await pressControl('Sign out');

    expect(await screen.findByText('Sign out before everything is sent?')).toBeOnTheScreen();
  });
});
