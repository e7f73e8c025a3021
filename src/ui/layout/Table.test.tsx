import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Table } from './Table';

async function renderTable(periodCount, rowProps) {
  const periods = Array.from({ length: periodCount }, (_, index) => ({ title: `P${index + 1}` }));
  render(
    <Table
      width={256}
      columns={[...periods, { title: 'Pts', spokenTitle: 'Points' }]}
      rows={[
        {
          key: '1',
          name: 'Hawks',
          values: [...periods.map(() => 10), 10 * periodCount],
          ...rowProps,
        },
      ]}
    />,
    { wrapper: GestureHandlerRootView },
  );
  await act(async () => jest.runAllTicks());
}

test('a row is spoken as its name and each column’s title and value', async () => {
  await renderTable(2);

  expect(screen.getByLabelText('Hawks, P1 10, P2 10, Points 20')).toBeOnTheScreen();
});

test('a row with onPress is a button', async () => {
  const onPress = jest.fn();
  await renderTable(2, { onPress });

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  { periodCount: 4, isScrolling: false },
  { periodCount: 12, isScrolling: true },
])(
  'with $periodCount periods, isScrolling is $isScrolling',
  async ({ periodCount, isScrolling }) => {
    await renderTable(periodCount);

    expect(screen.queryByText(/^Swipe/, { includeHiddenElements: true }) !== null).toBe(
      isScrolling,
    );
  },
);

test('a row of a scrolling table is spoken once, with every column', async () => {
  await renderTable(12);

  expect(screen.getAllByLabelText(/^Hawks, P1 10, .* P12 10, Points 120$/)).toHaveLength(1);
});
