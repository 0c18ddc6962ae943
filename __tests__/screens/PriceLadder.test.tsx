import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GRADES_BY_GRADER } from '../../src/domain/grading';
import { createI18n } from '../../src/i18n/createI18n';
import PriceLadder from '../../src/screens/card/PriceLadder';
import type { TierPrice } from '../../src/types/prices';

const PRICES = GRADES_BY_GRADER.BGS.map(grade => ({
  tier: `BGS_${grade}`,
  valueEur: '10.00',
  date: '2026-08-22',
  basis: 'trend',
  multipleOfRaw: null,
})) as TierPrice[];

function renderLadder(selectedTier: string) {
  render(
    <I18nextProvider i18n={createI18n(['en-GB'])}>
      <PriceLadder
        prices={PRICES}
        selectedTier={selectedTier}
        onSelect={jest.fn()}
      />
    </I18nextProvider>,
  );
}

test('a long ladder shows its first five tiers and the selected one', () => {
  renderLadder('BGS_2');

  expect(screen.getAllByRole('radio').slice(5)).toEqual([
    screen.getByRole('radio', { checked: true }),
  ]);
});

test('a long ladder expands to every tier', () => {
  renderLadder('BGS_10');

  fireEvent.press(screen.getByRole('button', { name: /Show all/ }));

  expect(screen.getAllByRole('radio')).toHaveLength(PRICES.length);
});
