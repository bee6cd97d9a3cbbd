import { setUserId } from '@react-native-firebase/crashlytics';
import { screen } from '@testing-library/react-native';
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
