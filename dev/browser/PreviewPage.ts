import type {Browser, Locator, Page} from 'playwright-core';
import type {AppHarness} from '../harness/AppHarness';
import type {AppDriver} from '../scenarios/Scenario';

export interface PhoneProfile {
  viewport: {width: number; height: number};
  safeAreaInsets: {top: number; bottom: number};
  colorScheme: 'light' | 'dark';
  /** Query parameters of the preview. */
  query: Record<string, string>;
}

export const DEFAULT_PHONE: PhoneProfile = {
  viewport: {width: 390, height: 844},
  safeAreaInsets: {top: 47, bottom: 34},
  colorScheme: 'light',
  query: {},
};

const CONTROL_ROLES = [
  'button',
  'link',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'menuitem',
] as const;
const RENDER_STEP_MS = 100;
const RENDER_STEP_COUNT = 4;
const WAIT_STEP_MS = 1000;
const LOAD_TIMEOUT_MS = 180_000;

/** The preview in a Chromium page. Virtual time advances only through this class. */
export class PreviewPage implements AppDriver {
  private readonly errors: string[] = [];

  private constructor(readonly page: Page) {
    page.on('pageerror', error =>
      this.errors.push(error.stack ?? error.message),
    );
    page.on('console', message => {
      if (message.type() === 'error') {
        this.errors.push(message.text());
      }
    });
  }

  static async open(
    browser: Browser,
    {viewport, colorScheme, safeAreaInsets}: PhoneProfile,
  ): Promise<PreviewPage> {
    const page = await browser.newPage({
      viewport,
      colorScheme,
      deviceScaleFactor: 2,
      timezoneId: 'America/Los_Angeles',
      reducedMotion: 'reduce',
    });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
    return new PreviewPage(page);
  }

  async loadScenario(
    baseUrl: string,
    scenario: string,
    query: Record<string, string> = {},
  ): Promise<void> {
    const search = new URLSearchParams({...query, scenario, speed: '0'});
    await Promise.race([
      this.page.waitForEvent('pageerror', {timeout: 0}),
      this.page
        .goto(`${baseUrl}?${search}`, {timeout: LOAD_TIMEOUT_MS})
        .then(() =>
          this.page.waitForFunction(
            'window.previewSession !== undefined',
            null,
            {
              timeout: LOAD_TIMEOUT_MS,
            },
          ),
        ),
    ]);
    this.assertNoErrors();
    await this.waitForRender();
  }

  /** Throws the console errors since the last call, if any. */
  assertNoErrors(): void {
    if (this.errors.length > 0) {
      throw new Error(`Console errors:\n${this.errors.splice(0).join('\n')}`);
    }
  }

  async press(name: string | RegExp): Promise<void> {
    const controls = CONTROL_ROLES.map(role =>
      this.page.getByRole(role, {name, exact: true}),
    ).reduce((allControls, control) => allControls.or(control));
    await controls.filter({visible: true}).last().click();
    await this.waitForRender();
  }

  async fill(label: string | RegExp, text: string): Promise<void> {
    await this.page.getByRole('textbox', {name: label}).last().fill(text);
    await this.waitForRender();
  }

  async scrollTo(text: string | RegExp): Promise<void> {
    await this.getVisibleText(text)
      .last()
      .evaluate(element => element.scrollIntoView({block: 'center'}));
    await this.waitForRender();
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.page.evaluate(`(async () => {
      await previewSession.harness.advanceTime(${durationMs});
      await new Promise(requestAnimationFrame);
    })()`);
  }

  async waitForText(text: string | RegExp, timeoutMs = 30_000): Promise<void> {
    const matches = this.getVisibleText(text);
    for (
      let elapsedMs = 0;
      (await matches.count()) === 0;
      elapsedMs += WAIT_STEP_MS
    ) {
      if (elapsedMs >= timeoutMs) {
        throw new Error(
          `Text ${String(text)} not visible after ${timeoutMs} ms`,
        );
      }
      await this.advanceTime(WAIT_STEP_MS);
    }
  }

  async control(action: (harness: AppHarness) => unknown): Promise<void> {
    await this.page.evaluate(`(async () => {
      await (${String(action)})(previewSession.harness);
    })()`);
    await this.waitForRender();
  }

  private getVisibleText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({visible: true});
  }

  private async waitForRender(): Promise<void> {
    for (let stepIndex = 0; stepIndex < RENDER_STEP_COUNT; stepIndex++) {
      await this.advanceTime(RENDER_STEP_MS);
    }
    await this.page.evaluate('document.fonts.ready');
  }
}
