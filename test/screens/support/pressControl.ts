import {act, fireEvent, screen} from '@testing-library/react-native';

/** Waits for the control, and not for the work that its handler starts. */
export const pressControl = async (name: string | RegExp, role = 'button') => {
  const control = await screen.findByRole(role, {name, disabled: false});
  await act(async () => {
    fireEvent.press(control);
  });
};
