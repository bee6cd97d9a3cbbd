import { setUserId } from '@react-native-firebase/crashlytics';
import { screen, userEvent } from '@testing-library/react-native';
import { STUDENT } from '../test/mockServer';
import { resetApp, signInAsStudent } from '../test/phoneApp';

jest.useFakeTimers();

afterEach(resetApp);

test('signing in opens Home', async () => {
  await signInAsStudent();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('crash reports are tagged with the user id', async () => {
  await signInAsStudent();

  expect(setUserId).toHaveBeenLastCalledWith(expect.anything(), STUDENT.id);
});

test('a blank password form marks each field as required', async () => {
  await signInAsStudent({ ...STUDENT, hasIssuedPassword: true });
  await userEvent.press(screen.getByText('Choose your own password'));

  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findAllByText('This is required.')).toHaveLength(3);
});
