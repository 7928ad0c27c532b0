import { expect, test } from './support/fixtures';

for (const pageName of ['share', 'password']) {
  test(`the ${pageName} page shows a language's whole name at 320 px`, async ({ page, server }) => {
    await page.goto(`${server.url}/desktop/${pageName}/`);
    const picker = page.getByRole('combobox');
    await picker.selectOption({ label: 'Tiếng Việt' });
    await expect(page.locator('html')).toHaveAttribute('lang', 'vi');
    await page.evaluate(() => document.fonts.ready);
    const getWidth = () => picker.evaluate((element) => element.clientWidth);
    const fullWidth = await getWidth();

    await page.setViewportSize({ width: 320, height: 568 });

    expect(await getWidth()).toBeGreaterThanOrEqual(fullWidth);
  });
}
