import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../support/interactions';
import { renderApp, server } from '../support/renderApp';

it('resets a password with the emailed code', async () => {
  const { user } = await server.createOwner();
  await renderApp();
  await pressControl('Sign in');
  await fillField('Email', user.email);
  await pressControl('Forgot your password?');
  await pressControl('Send the code');
  await screen.findByText('Check your email');

  await fillField('Six-digit code', await server.readEmailedCode(user.email, /reset/));
  await fillField('New password', 'another password');
  await pressControl('Save and sign in');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
