import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@ankpath/core/rules/time';
import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { act, screen, userEvent } from '@testing-library/react-native';
import { mockOpenTest } from '../test/mockExam';
import { mockServer, STUDENT } from '../test/mockServer';
import { resetApp, signInAsStudent } from '../test/phoneApp';

jest.useFakeTimers();

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A native view gets a new props object whenever the component that returns it renders. */
function getNativeViewProps(root) {
  return root.findAll(node => typeof node.type === 'string').map(node => node.props);
}

beforeEach(async () => {
  mockOpenTest();
  // A new student each time, because an unfinished attempt outlives a sign-out.
  await signInAsStudent({ ...STUDENT, id: randomUUID() });
  await userEvent.press(screen.getByRole('tab', { name: 'Tests' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Start test' }));
  await screen.findByText('Sections');
  await userEvent.press(screen.getByRole('button', { name: 'Start test' }));
  await screen.findByText('What is the SI unit of force?');
});

afterEach(resetApp);

test('an option chosen in the player is sent to the server', async () => {
  await userEvent.press(screen.getByRole('radio', { name: 'Option B: newton' }));
  await advanceTime(SECOND_MS);

  expect(JSON.parse(mockServer.history.put[0].data).answers['question-1'].value).toBe(1);
  expect(screen.getByText('Saved on server')).toBeVisible();
});

test('the prerendered next question is transparent and hidden from screen readers', () => {
  const stem = 'What is the SI unit of work?';

  expect(screen.queryByText(stem)).toBeNull();
  expect(screen.getByText(stem, { includeHiddenElements: true })).not.toBeVisible();
});

test('Next shows the prerendered question, and its option is saved for it', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Next' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Option A: joule' }));
  await advanceTime(SECOND_MS);

  expect(JSON.parse(mockServer.history.put[0].data).answers).toMatchObject({
    'question-1': { value: null },
    'question-2': { value: 0 },
  });
});

test('the closed palette takes no touch', async () => {
  await userEvent.press(screen.getByLabelText(/^Question 2:/, { includeHiddenElements: true }));

  expect(screen.getByText('What is the SI unit of force?')).toBeVisible();
});

test('the player keeps the screen awake', () => {
  expect(activateKeepAwake).toHaveBeenCalled();
});

test('the text size button enlarges the question', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Text size: 100%' }));

  expect(screen.getByText('What is the SI unit of force?')).toHaveStyle({ fontSize: 16 * 1.15 });
});

test('the ticking clock redraws only itself', async () => {
  await advanceTime(SECOND_MS);
  const earlierProps = new Set(getNativeViewProps(screen.root));
  const countRedrawnViews = root =>
    getNativeViewProps(root).filter(props => !earlierProps.has(props)).length;

  await advanceTime(12 * SECOND_MS);

  const redrawnTimerViewCount = countRedrawnViews(screen.getByRole('timer'));
  expect(redrawnTimerViewCount).toBeGreaterThan(0);
  expect(countRedrawnViews(screen.root)).toBe(redrawnTimerViewCount);
});
