import { recordError, setUserId } from '@react-native-firebase/crashlytics';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { signOut } from '../src/store/sessionStore';
import { CREDENTIALS, mockLogin, mockServer, STUDENT } from '../test/mockServer';
import { App } from './App';

jest.useFakeTimers();

async function signInAsStudent() {
  mockLogin();
  render(<App />);
  await userEvent.paste(await screen.findByLabelText('College ID'), CREDENTIALS.collegeId);
  await userEvent.paste(screen.getByLabelText('Password'), CREDENTIALS.password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByRole('tab', { name: 'Home' });
}

afterEach(async () => {
  await act(signOut);
  mockServer.reset();
  expect(recordError).not.toHaveBeenCalled();
});

test('signing in opens Home', async () => {
  await signInAsStudent();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('crash reports are tagged with the user id', async () => {
  await signInAsStudent();

  expect(setUserId).toHaveBeenLastCalledWith(expect.anything(), STUDENT.id);
});
