import i18next from 'i18next';
import { scoreTextSchema } from './assessmentForm';

describe.each(['en', 'pt-BR'])('scoreTextSchema in %s', (language) => {
  beforeEach(() => i18next.changeLanguage(language));

  test.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    ['0', 0],
    ['10', 10],
    [' ', null],
  ])('reads "%s" as %s', (text, expectedScore) => {
    expect(scoreTextSchema.parse(text)).toBe(expectedScore);
  });

  test.each(['10,5', '-1', '7,555', 'seven'])('refuses "%s"', (text) => {
    expect(scoreTextSchema.safeParse(text).success).toBe(false);
  });
});
