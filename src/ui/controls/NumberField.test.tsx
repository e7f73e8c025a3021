import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NumberField } from './NumberField';

beforeEach(() => {
  render(<NumberField label="Score" value="" onChangeText={jest.fn()} />);
});

test('the field has a return key by default, so that iOS adds Done to its number pad', () => {
  expect(screen.getByLabelText('Score')).toHaveProp('returnKeyType', 'done');
});

test('the number pad types ASCII digits in every language', () => {
  const expectedProps = Platform.select({
    ios: { keyboardType: 'ascii-capable-number-pad' },
    android: { inputMode: 'numeric' },
  });
  const { keyboardType, inputMode } = screen.getByLabelText('Score').props;

  expect({ keyboardType, inputMode }).toEqual(expectedProps);
});
