const path = require('node:path');

const { expect } = require('@playwright/test');

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const SETTLE_DELAY_MS = 350;
const NARROW_VIEWPORT = { width: 320, height: 720 };
const RAW_KEY_PATTERN =
  /\b[a-z][a-zA-Z]+\.[a-z][a-zA-Z_]+\.[a-zA-Z_.]+\b(?<!\.(pdf|com|csv|xml|jpg))|\{\{/;

/** Runs in the page. Describes each visible control that has no name or is too small to tap. */
function listInaccessibleControls() {
  const minSize = 47.5;
  const selector = ['button', 'radio', 'checkbox', 'tab'].map((role) => `[role=${role}]`).join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .map((control) => ({
      name: control.ariaLabel || control.innerText,
      width: control.offsetWidth,
      height: control.offsetHeight,
    }))
    .filter(({ name, width, height }) => !name || Math.min(width, height) < minSize);
}

function createAppDriver(page, server) {
  async function waitUntilSettled() {
    await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
    // An image below the fold is loaded lazily.
    await page.waitForFunction(() =>
      [...document.images].every(
        (image) =>
          image.complete ||
          !image.checkVisibility() ||
          image.getBoundingClientRect().top > innerHeight,
      ),
    );
    await page.waitForTimeout(SETTLE_DELAY_MS);
  }

  async function saveScreenshot(variant, name) {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variant, `${name}.png`) });
  }

  function setLanguage(language) {
    return page.evaluate((code) => window.setPreviewLanguage(code), language);
  }

  return {
    waitUntilSettled,
    /** Opens the app afresh, signed in as a serverClient actor or as nobody, on a deep link path. */
    async openApp(actor, linkPath = '') {
      await page.goto(`${server.previewUrl}/metadata.json`);
      await page.evaluate(
        ([token, user]) => {
          localStorage.clear();
          if (!token) return;
          localStorage.setItem('sessionToken', token);
          localStorage.setItem('sessionUser', JSON.stringify(user));
        },
        [actor?.token, actor?.user],
      );
      await page.goto(`${server.previewUrl}/${linkPath}?apiPort=${server.port}`);
    },
    /** `name` is a substring of the control's accessible name, or a regular expression. */
    pressControl: (name, role = 'button') => page.getByRole(role, { name }).first().click(),
    fillField: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    expectText: (text) =>
      expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    /** Sets properties of one of the fake dependencies, such as 'camera'. */
    setFake: (name, properties) =>
      page.evaluate(
        ([key, values]) => void Object.assign(window.fakes[key], values),
        [name, properties],
      ),
    async scrollDown(pixelCount = 600) {
      await page.mouse.move(195, 400);
      await page.mouse.wheel(0, pixelCount);
    },
    /** Writes screenshots/{light,dark,narrow-de}/`name`.png. `isLoading` keeps the skeleton. */
    async captureScreen(name, { isLoading = false } = {}) {
      if (!isLoading) await waitUntilSettled();
      expect(await page.locator('body').innerText()).not.toMatch(RAW_KEY_PATTERN);
      expect.soft(await page.evaluate(listInaccessibleControls), name).toEqual([]);
      const viewport = page.viewportSize();
      await saveScreenshot('light', name);
      await page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot('dark', name);
      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize(NARROW_VIEWPORT);
      await setLanguage('de');
      await saveScreenshot('narrow-de', name);
      await setLanguage(null);
      await page.setViewportSize(viewport);
    },
  };
}

module.exports = { createAppDriver };
