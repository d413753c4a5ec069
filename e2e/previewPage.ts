import type { Locator, Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import { resolveLocale } from 'app/domain/language';
import { createTranslator, type Translate } from 'app/i18n/translator';

type Role = Parameters<Page['getByRole']>[0];

/** Seeding ten years takes about half a minute. */
const SEED_TIMEOUT_MS = 110_000;

/** Drives the preview without its panel. The fakes are window.previewDevice in page.evaluate. */
export class PreviewPage {
  readonly t: Translate;

  constructor(
    readonly page: Page,
    private readonly languageTag = 'en-GB',
  ) {
    this.t = createTranslator(resolveLocale([languageTag]).language).t;
  }

  async openScenario(scenario: string, parameters: Record<string, string> = {}) {
    const query = { panel: 'off', scenario, language: this.languageTag, ...parameters };
    // Without Metro's socket, saving a file cannot reload the page during a run.
    await this.page.routeWebSocket(/^ws:\/\/localhost:/, () => {});
    await this.page.goto(`/?${new URLSearchParams(query)}`);
    await this.page.getByRole('button').first().waitFor({ timeout: SEED_TIMEOUT_MS });
  }

  /** Returns the first control whose accessible name contains name. */
  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name }).first();
  }

  pressControl(role: Role, name: string | RegExp) {
    return this.getControl(role, name).click();
  }

  pressButton(name: string | RegExp) {
    return this.pressControl('button', name);
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.pressButton(name);
  }

  pressButtonsByKey(...translationKeys: ParseKeys[]) {
    return this.pressButtons(...translationKeys.map((key) => this.t(key)));
  }

  openTab(tab: 'clock' | 'log' | 'bookmarks' | 'settings') {
    return this.pressControl('tab', this.t(`tabs.${tab}`));
  }

  jumpToNextEvent() {
    return this.page.evaluate(() => window.previewDevice.jumpToNextEvent());
  }

  async scrollBy(distancePx: number) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height * 0.6);
    await this.page.mouse.wheel(0, distancePx);
  }
}
