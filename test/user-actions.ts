import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

async function pressElement(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement('button', name);
}

export function pressCheckbox(name: string | RegExp): Promise<void> {
  return pressElement('checkbox', name);
}

export function pressRadio(name: string | RegExp): Promise<void> {
  return pressElement('radio', name);
}

export async function typeInto(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
