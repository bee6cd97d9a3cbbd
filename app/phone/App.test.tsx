import { setUserId } from '@react-native-firebase/crashlytics';
import { screen, userEvent } from '@testing-library/react-native';
import { mockOpenTest } from '../test/mockExam';
import { createReply, mockServer, STUDENT } from '../test/mockServer';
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

test("another stream's nationwide tests have a heading of their own", async () => {
  const summary = mockOpenTest();
  const items = ['JEE', 'NEET'].map(stream => ({
    ...summary,
    id: stream,
    title: `${stream} mock`,
    scope: 'national',
    series: { id: stream, name: stream, stream },
  }));
  mockServer.onGet('/tests').reply(() => createReply({ items, next: null }));
  await signInAsStudent();

  await userEvent.press(screen.getByRole('tab', { name: 'Tests' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Nationwide' }));

  const headings = await screen.findAllByText(/mock$|^From other streams$/);
  expect(headings.map(heading => heading.props.children)).toEqual([
    'JEE mock',
    'From other streams',
    'NEET mock',
  ]);
});
