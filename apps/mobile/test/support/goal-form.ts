import { screen } from '@testing-library/react-native';

import { pressButton } from './render-app';

/** `month` is such as "March 2025", and must be in the year on which the picker opens. */
export async function pickDate(fieldLabel: string, month: string, day: number): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel},`));
  await pressButton(/choose month and year$/);
  await pressButton(month);
  await pressButton(new RegExp(`, ${month.replace(' ', ` ${day}, `)}$`));
}

export function getRowTitles(): unknown[] {
  return screen
    .queryAllByLabelText(/^Checkpoint \d+ title$/)
    .map(({ props }): unknown => props.value);
}

/** Returns the due dates that can be changed, as a screen reader says them. */
export function getRowDates(): string[] {
  const labelPrefix = /^Checkpoint \d+ date, /;
  return screen
    .queryAllByRole('button', { name: labelPrefix })
    .map(({ props }) => String(props.accessibilityLabel).replace(labelPrefix, ''));
}
