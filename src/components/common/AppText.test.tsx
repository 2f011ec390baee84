import { render, screen } from '@testing-library/react-native';

import { TranslatorContext } from '~/i18n/useTranslator';

import { AppText } from './AppText';

it.each([
  ['title', 'Misaf\u200Cir'],
  ['body', 'Misafir'],
])('keeps the dot of a Turkish "fi" with variant=%s', async (variant, expectedText) => {
  await render(
    <TranslatorContext value={{ language: 'tr' }}>
      <AppText variant={variant}>Misafir</AppText>
    </TranslatorContext>
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
