import { parseHeading } from './headings';

it.each([
  '## SPOR ##',
  '☰☰☰☰ SPOR ☰☰☰☰',
  '♬♬♬SPOR♬♬♬',
  '•●★ SPOR ★●•',
  '- - SPOR - -',
  '..:: SPOR ::..',
  'VIP TR: ### SPOR ###',
  '🔥🔥 SPOR 🔥🔥',
  'TR: ----- SPOR -----',
  'TR - ===== SPOR =====',
  '┃TR┃ ▬▬▬ SPOR ▬▬▬',
  'TR ★★★ SPOR ★★★',
])('reads %j as the heading SPOR', (name) => {
  expect(parseHeading(name)).toBe('SPOR');
});

it('reads a rule as a heading without text', () => {
  expect(parseHeading('━━━━━━━━')).toBe('');
});

it.each([
  '***M+Vadi FHD |opc-3|',
  '⭐️ Vadi ⭐️',
  '🇹🇷 Vadi 🇹🇷',
  '...And Then...',
  '¡¡Ay!!',
  '#1 Vadi++',
  'VTV ★★★★',
  'TR: ★ Vadi ★★',
])('does not read %j as a heading', (name) => {
  expect(parseHeading(name)).toBeNull();
});
