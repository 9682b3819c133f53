import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime, pressButton } from './renderApp';

/** Call it before rendering. Returns a function that moves the app to another state. */
export function mockAppState(): (state: AppStateStatus) => Promise<void> {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async (state) => {
    AppState.currentState = state;
    await act(async () => [...listeners].forEach((listener) => listener(state)));
    await advanceTime();
  };
}

/** Presses the button that opens a date or time picker, then confirms the local time `value`. */
export async function pickDateTime(buttonName: string | RegExp, value: string): Promise<void> {
  await pressButton(buttonName);
  fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', new Date(value));
  await advanceTime();
}
