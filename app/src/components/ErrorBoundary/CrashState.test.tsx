import {
  NavigationContext,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import '../../i18n';
import { CrashState } from './CrashState';

test('Back leaves a crashed screen', async () => {
  const navigation: Partial<NavigationProp<ParamListBase>> = {
    canGoBack: () => true,
    goBack: jest.fn(),
  };
  render(
    <NavigationContext value={navigation as NavigationProp<ParamListBase>}>
      <CrashState onRetry={jest.fn()} />
    </NavigationContext>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(navigation.goBack).toHaveBeenCalledTimes(1);
});

test('a crash outside the navigator offers only Retry', () => {
  render(<CrashState onRetry={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveTextContent('Retry');
});
