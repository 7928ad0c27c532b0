import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/signIn';

const CODE = 'SPXVN048213577301';

test('a label scanned on the phone becomes a playable packing video', async ({
  warehouse,
  openDesktop,
  openPhone,
}) => {
  const { page: desktop } = await openDesktop();
  const { page: phone, camera } = await openPhone();

  await test.step('a supervisor sets up the workstation', async () => {
    await desktop.getByLabel('Email').fill(warehouse.logins.supervisor.email);
    await desktop
      .getByLabel('Password', { exact: true })
      .fill(warehouse.logins.supervisor.password);
    await desktop.getByRole('button', { name: 'Sign in' }).click();
    await desktop.getByLabel('Workstation name').fill('Packing desk 3');
    await desktop.getByRole('button', { name: 'Finish set-up' }).click();
    await expect(desktop.getByRole('heading', { name: 'Ready to record' })).toBeVisible();
  });

  await test.step("a packer signs in and reads the recorder's QR code", async () => {
    await submitSignIn(phone, warehouse.logins.packer);
    camera.showImage(await desktop.getByRole('img', { name: 'Check-in QR code' }).screenshot());
    await expect(phone.getByRole('heading', { name: 'Packing desk 3' })).toBeVisible();
  });

  const scanPanel = phone.getByTestId('scan-panel');

  await test.step('a Code 128 label is sent, then recorded', async () => {
    await phone.getByRole('button', { name: 'New packing' }).click();
    // "Sent" lasts only milliseconds, so the page itself notes each heading.
    const headings = await phone.evaluateHandle(() => {
      const texts = new Set<string>();
      new MutationObserver(() => {
        const heading = document.querySelector('[data-testid=scan-panel] [role=heading]');
        if (heading) texts.add(heading.textContent);
      }).observe(document.body, { subtree: true, childList: true, characterData: true });
      return texts;
    });
    await camera.showLabel(CODE);
    await expect(scanPanel).toContainText('Recording');
    expect(await headings.evaluate((texts) => [...texts])).toEqual(['Sent', 'Recording']);
    await expect(desktop.getByRole('region', { name: 'Recording' })).toContainText(CODE);
  });

  await test.step('Stop saves the video with a duration', async () => {
    await expect(scanPanel).toContainText(/0:0[2-9]/);
    await phone.getByRole('button', { name: 'Stop recording' }).click();
    await expect(scanPanel).toContainText(/Saved\s*0:\d\d/);
  });

  await test.step('Order detail plays the uploaded video', async () => {
    await phone.getByRole('button', { name: 'Back' }).click();
    await phone.getByRole('tab', { name: 'Orders' }).click();
    await phone.getByRole('button', { name: new RegExp(`^${CODE}`) }).click();
    await phone.getByRole('button', { name: 'Play video' }).click();
    const video = phone.locator('video');
    await expect
      .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
      .toBeGreaterThan(1);
    await expect(video).toHaveJSProperty('videoWidth', 1280);
  });
});
