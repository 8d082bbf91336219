const { test } = require('../browser/fixtures');

test('signing in and up', async ({ app }) => {
  await app.openApp();
  await app.expectText('Your home in Spain');
  await app.captureScreen('auth-welcome');
  await app.pressControl('Create account');
  await app.fillField('Email', 'astrid');
  await app.pressControl('Create account');
  await app.captureScreen('auth-sign-up-errors');
  await app.pressControl('Back');
  await app.pressControl('Sign in');
  await app.fillField('Email', 'karin@example.com');
  await app.captureScreen('auth-sign-in');
  await app.pressControl('I have an invitation');
  await app.captureScreen('auth-invitation');
  await app.pressControl('Back');
  await app.pressControl('Forgot your password?');
  await app.captureScreen('auth-forgot-password');
  await app.pressControl('Send the code');
  await app.expectText('Check your email');
  await app.captureScreen('auth-reset-password');
});
