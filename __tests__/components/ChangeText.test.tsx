import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import ChangeText from '../../src/components/ChangeText';
import { createI18n } from '../../src/i18n/createI18n';

test.each([
  ['5.00', 2, '▲ €5.00 (2.0%)'],
  ['-5.00', -2, '▼ €5.00 (2.0%)'],
  ['5.00', -2, '▲ €5.00 (−2.0%)'],
  ['0.00', -2, '€0.00 (−2.0%)'],
])(
  'a change of %s euros and %d percent reads %s',
  (amountEur, percent, text) => {
    render(
      <I18nextProvider i18n={createI18n(['en-GB'])}>
        <ChangeText amountEur={amountEur} percent={percent} />
      </I18nextProvider>,
    );

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);
