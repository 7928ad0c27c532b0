import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';

import { FONT_ASSETS } from '../fontAssets';
import { Text } from '../Text';
import { typeScale } from '../tokens';
import { getTextStyle } from '../typography';

const renderText = (language, text, variant = 'title') =>
  render(
    <I18nextProvider i18n={createI18n({}, language)}>
      <Text variant={variant}>{text}</Text>
    </I18nextProvider>,
  );

describe('Text', () => {
  it.each([
    ['Packing desk 3', 'AtkinsonHyperlegibleNext_700Bold', 32],
    ['Bàn đóng gói 3', 'BeVietnamPro_700Bold', 36],
    ['Nguyễn'.normalize('NFD'), 'BeVietnamPro_700Bold', 36],
    ['โต๊ะแพ็ค 3', 'NotoSansThai_700Bold', 40],
    ['ထုပ်ပိုးစားပွဲ 3', 'NotoSansMyanmar_700Bold', 48],
  ])('draws %s in %s in the English interface', async (text, fontFamily, lineHeight) => {
    await renderText('en', text);

    expect(screen.getByText(text)).toHaveStyle({ fontFamily, lineHeight });
  });

  it('draws Chinese in the system font at the same weight', async () => {
    await renderText('en', '打包台');

    expect(screen.getByText('打包台')).toHaveStyle({ fontFamily: undefined, fontWeight: 700 });
  });

  it("draws Latin letters in the interface language's font", async () => {
    await renderText('vi', 'Email');

    expect(screen.getByText('Email')).toHaveStyle({ fontFamily: 'BeVietnamPro_700Bold' });
  });

  it('keeps the code font in the Thai interface', async () => {
    await renderText('th', 'TH0142', 'code');

    expect(screen.getByText('TH0142')).toHaveStyle({
      fontFamily: 'AtkinsonHyperlegibleNext_700Bold',
    });
  });

  it('drops letter spacing for Thai', async () => {
    await renderText('th', 'ตั้งค่า');

    expect(screen.getByText('ตั้งค่า')).toHaveStyle({ letterSpacing: undefined });
  });

  it('uses exactly the bundled fonts', () => {
    const families = ['latin', 'vietnamese', 'thai', 'burmese'].flatMap((writingSystem) =>
      Object.keys(typeScale).map((variant) => getTextStyle(variant, writingSystem).fontFamily),
    );

    expect(new Set(families)).toEqual(new Set(Object.keys(FONT_ASSETS)));
  });
});
