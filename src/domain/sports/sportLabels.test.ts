import { findSport, getLabelSystemId } from './sportLabels';

test.each([
  ['U10 soccer', 'Soccer'],
  ['WHEELCHAIR BASKETBALL', 'Basketball'],
  ['Ice-hockey', 'Ice hockey'],
  ['waterpolo', 'Water polo'],
  ['Gaelic football', 'Gaelic football'],
  ['Australian rules football', 'Australian rules'],
  ['Ultimate frisbee', 'Ultimate'],
])('"%s" names %s', (label, expected) => {
  expect(findSport(label).name).toBe(expected);
});

test.each([null, '', 'Korfball', 'Rugby', 'Football', 'Waffle cup'])(
  'the label %p gives Goals',
  (label) => {
    expect(getLabelSystemId(label)).toBe('goals');
  },
);
