import { recordError } from '@react-native-firebase/crashlytics';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../phone/App';
import { signOut } from '../src/store/sessionStore';
import { CREDENTIALS, mockLogin, mockServer, STUDENT } from './mockServer';

// The default of one second is too short for a whole screen on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

/** Mounts the phone entry with its real adapters, and signs in through the form. */
export async function signInAsStudent(student = STUDENT) {
  mockLogin('session-token', student);
  render(<App />);
  await userEvent.paste(await screen.findByLabelText('College ID'), CREDENTIALS.collegeId);
  await userEvent.paste(screen.getByLabelText('Password'), CREDENTIALS.password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByRole('tab', { name: 'Home' });
}

/** Also fails the test if the app reported an error. */
export async function resetApp() {
  await act(signOut);
  mockServer.reset();
  expect(recordError).not.toHaveBeenCalled();
}
