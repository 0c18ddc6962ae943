import { changeGrader, getTier, parseTier } from '../../src/domain/grading';

test.each(['raw_NM', 'raw_DMG', 'PSA_10', 'BGS_9.5'])(
  'tier %s survives a round trip',
  tier => {
    expect(getTier(parseTier(tier))).toBe(tier);
  },
);

test.each(['', 'PSA_9.5', 'ACE_10'])('invalid tier "%s" is raw NM', tier => {
  expect(getTier(parseTier(tier))).toBe('raw_NM');
});

test('a grade that the new grader does not give is lowered', () => {
  expect(getTier(changeGrader(parseTier('BGS_9.5'), 'PSA'))).toBe('PSA_9');
});
