import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { FittedText } from './FittedText';

afterEach(() => jest.restoreAllMocks());

test('a truncated text keeps its full accessible name', () => {
  render(<FittedText text="Wolverhampton" width={50} />);

  expect(screen.getByText(/…$/)).toHaveAccessibleName('Wolverhampton');
});

test('without a width, the text fits its own layout', () => {
  render(<FittedText text="Wolverhampton" />);

  fireEvent(screen.getByText('Wolverhampton'), 'layout', {
    nativeEvent: { layout: { width: 95 } },
  });

  expect(screen.getByText('Wolverhampton')).toHaveStyle({ fontSize: 12 });
});

// The font scale is 2 in React Native's Jest preset.
test('the text follows the system’s text size up to maxFontSizeMultiplier', () => {
  render(<FittedText text="Hawks" variant="label" width={200} maxFontSizeMultiplier={1.5} />);

  expect(screen.getByText('Hawks')).toHaveStyle({ fontSize: 24 });
});

test('the text is drawn no larger than its fitted size at a fractional pixel ratio', () => {
  const pixelRatio = 2.625;
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

  render(<FittedText text="Hawks" size={13} width={200} allowFontScaling={false} />);

  const pixelSize = StyleSheet.flatten(screen.getByText('Hawks').props.style).fontSize * pixelRatio;
  const drawnPixelSize = Platform.OS === 'android' ? Math.ceil(pixelSize) : pixelSize;
  expect(drawnPixelSize).toBe(Platform.OS === 'android' ? 34 : 34.125);
});
