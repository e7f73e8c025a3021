import { render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { MaxFontScaleContext, Text, useFontScale } from './Text';

const SMALL_FONT_SCALE = 0.82;

function FixedScaleProvider({ children }) {
  return <MaxFontScaleContext value={1}>{children}</MaxFontScaleContext>;
}

beforeAll(() => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: SMALL_FONT_SCALE } });
});

test('the font scale follows a small system text size', () => {
  const { result } = renderHook(() => useFontScale());

  expect(result.current).toBe(SMALL_FONT_SCALE);
});

describe('with a maximum font scale of 1', () => {
  test('the font scale ignores a small system text size', () => {
    const { result } = renderHook(() => useFontScale(), { wrapper: FixedScaleProvider });

    expect(result.current).toBe(1);
  });

  test('the system does not scale a text', () => {
    render(<Text>Hawks</Text>, { wrapper: FixedScaleProvider });

    expect(screen.getByText('Hawks')).toHaveProp('allowFontScaling', false);
  });
});
