import { isAdultGroup } from './keywords';

it.each([
  ...['TR +18', '18 +', '(+ 18) Gece', '18Plus', '🔞', 'FR | XXX', '𝐗𝐗𝐗', 'For Adults'],
  ...['SEX TV', 'Hentai', 'FR | Érotique', 'Brazzers', 'PLAYBOY TV', 'Dorcel', 'Penthouse'],
  ...['YETİŞKİN', 'Yeti\ufffdkin', 'YETÝÞKÝN', 'Für Erwachsene', 'Adultes', 'Adultos', 'Adulti'],
  ...['Volwassenen', 'Voksen', 'Vuxna', 'Aikuisille', 'Dla dorosłych', 'Pro dospělé', 'Felnőtt'],
  ...['Za odrasle', 'Adulți', 'Для взрослых', 'Ενηλίκων', 'Young Adult XXX'],
])('flags %j as adult', (groupName) => {
  expect(isAdultGroup(groupName)).toBe(true);
});

it.each([
  ...['Adult Swim', 'Young Adult Movies', 'Genç Yetişkin', 'Adult Contemporary', 'Adulthood'],
  ...['La Sexta', 'UK | Essex Local', 'EXXEN', 'SAGA | X MEN', 'Super Bowl XXXVIII', 'Erotyczne'],
  ...['Films 2018+', 'Films 2018 + 2019', 'Canal+ 18', 'U18 + 19'],
])('does not flag %j as adult', (groupName) => {
  expect(isAdultGroup(groupName)).toBe(false);
});
