import { waitFor } from '@testing-library/react-native';

import { renderScreen } from './renderScreen';

export function renderAsSupport(ScreenComponent, responses, params) {
  return renderScreen(ScreenComponent, { user: { role: 'support' }, responses, params });
}

export async function waitForCall(api, operationId) {
  await waitFor(() => expect(api.listCalls(operationId)).toHaveLength(1));
  return api.listCalls(operationId)[0];
}
