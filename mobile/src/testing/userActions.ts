import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(app, name, role = 'button') {
  await app.user.press(screen.getByRole(role, { name }));
  await app.advanceClock();
}

export async function longPressButton(app, name) {
  await app.user.longPress(screen.getByRole('button', { name }), { duration: 1_050 });
  await app.advanceClock();
}

export async function fillField(app, label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await app.advanceClock();
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}
