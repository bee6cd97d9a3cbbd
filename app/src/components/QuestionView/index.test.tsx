import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import { QuestionView } from '.';

// Hardware keys need a navigator, and the browser tests cover them.
jest.mock('../../hooks/useHardwareKeys', () => ({ useHardwareKeys: jest.fn() }));

const buildDocument = (...content) => [{ kind: 'paragraph', content }];
const formula = {
  kind: 'formula',
  label: 'x to the power x',
  pieces: [
    {
      width: 900,
      ascent: 750,
      depth: 250,
      placements: [
        ['x', 0, 0],
        ['x', 500, -360, 0.707],
      ],
    },
  ],
};

function renderQuestion(type, props) {
  const question = {
    id: 'question',
    type,
    stem: buildDocument({ kind: 'text', text: 'Find ' }, formula),
    options:
      type === 'numeric' ? [] : ['1', '2', '3'].map(text => buildDocument({ kind: 'text', text })),
  };
  render(<QuestionView question={question} glyphs={{ x: 'm0 0h400v-400z' }} {...props} />);
}

const getOptionLabels = () =>
  screen.getAllByLabelText(/^Option/).map(option => option.props.accessibilityLabel);

test('a formula is labelled for screen readers', () => {
  renderQuestion('single');
  expect(screen.getByLabelText('x to the power x')).toBeOnTheScreen();
});

test.each([
  ['single', 2, 0],
  ['multi', [2], [0, 2]],
  ['multi', [0], null],
])('pressing option A of a %s question with %j gives %j', (type, value, expected) => {
  const onChange = jest.fn();
  renderQuestion(type, { value, onChange });
  fireEvent.press(screen.getByLabelText('Option A: 1'));
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('deleting the last digit clears the answer', () => {
  const onChange = jest.fn();
  renderQuestion('numeric', { value: '0', onChange });
  fireEvent.press(screen.getByLabelText('Backspace'));
  expect(onChange).toHaveBeenCalledWith(null);
});

test('feedback names the chosen option and the correct one', () => {
  renderQuestion('single', { value: 0, feedback: { accepted: [1] } });
  expect(getOptionLabels()).toEqual([
    'Option A: 1. Your answer',
    'Option B: 2. Correct',
    'Option C: 3',
  ]);
});

test("of several accepted sets, feedback marks the student's own", () => {
  renderQuestion('multi', { value: [2], feedback: { accepted: [[0, 1], [2]] } });
  expect(getOptionLabels()).toEqual([
    'Option A: 1',
    'Option B: 2',
    'Option C: 3. Your answer · Correct',
  ]);
  expect(screen.getByText(/accepted: A, B or C/)).toBeOnTheScreen();
});

test('a dropped question marks no option as correct', () => {
  renderQuestion('single', { value: 0, feedback: { accepted: [1], dropped: true } });
  expect(getOptionLabels()).toEqual(['Option A: 1. Your answer', 'Option B: 2', 'Option C: 3']);
});

test('feedback on a numeric question shows the accepted range', () => {
  renderQuestion('numeric', { value: '3', feedback: { accepted: [[{ min: '-1.5', max: '2' }]] } });
  expect(screen.getByText('−1.5 to 2')).toBeOnTheScreen();
});
