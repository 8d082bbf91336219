import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits for an enabled control with that accessible name, and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false, busy: false });
  fireEvent.press(control);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function takePhoto() {
  await pressControl('Take the photo');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Take the photo' })).toBeNull());
}

/** `label` is the date field's label, and `date` is 'YYYY-MM-DD'. */
export async function chooseDate(label, date) {
  await pressControl(new RegExp(`^${label}:`));
  await fillField('YYYY-MM-DD', date);
}
