import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Text } from '.';

function renderLimitedCaption(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(
    <Text variant="caption" maxFontSizeMultiplier={1.5}>
      Physics
    </Text>,
  );
  return screen.getByText('Physics');
}

test('above its scale limit, a text has a fixed font size and line height', () => {
  const text = renderLimitedCaption(2);

  expect(text).toHaveProp('allowFontScaling', false);
  expect(text).toHaveStyle({ fontSize: 18, lineHeight: 27 });
});

test('below its scale limit, a text is scaled by the system', () => {
  const text = renderLimitedCaption(1.3);

  expect(text).not.toHaveProp('allowFontScaling', false);
  expect(text).toHaveStyle({ fontSize: 12, lineHeight: 18 });
});
