import { resolveLanguage } from '../languages';

describe('resolveLanguage', () => {
  it.each([
    ['th-TH', 'th'],
    ['zh-Hans-CN', 'zh'],
    ['fil-PH', 'fil'],
    ['my_MM', 'my'],
    ['in-ID', 'id'],
    ['tl-PH', 'fil'],
    ['VI', 'vi'],
  ])('maps %s to %s', (localeTag, expected) => {
    expect(resolveLanguage([localeTag])).toBe(expected);
  });

  it('skips unsupported locales in the preference list', () => {
    expect(resolveLanguage(['km-KH', 'th-TH', 'en-US'])).toBe('th');
  });

  it('returns English when no locale is supported', () => {
    expect(resolveLanguage(['fi-FI'])).toBe('en');
  });
});
