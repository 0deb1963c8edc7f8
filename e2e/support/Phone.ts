import {randomUUID} from 'node:crypto';
import type {
  Browser,
  BrowserContextOptions,
  Locator,
  Page,
} from 'playwright-core';
import {i18next} from '../../app/i18n';
import type {Kind, RecordOf} from '../../app/rules/ledger';
import type {Language} from '../../contract';
import type {ServerProcess} from '../../server/testing';
import {samplePath} from './browser';
import {readStorage} from './storage';
import {UNHURRIED_CLICKS} from './unhurried';

type Role = Parameters<Page['getByRole']>[0];

export interface PhoneOptions extends BrowserContextOptions {
  language?: Language;
  /** Starts the phone's clock, which then runs and can be moved. */
  now?: string;
}

/** One person's phone, driven by what its screen says. */
export class Phone {
  readonly email = `${randomUUID().slice(0, 8)}@example.com`;
  /** Uncaught errors, and requests to any host but the server. */
  readonly faults: string[] = [];

  private constructor(
    readonly page: Page,
    readonly server: ServerProcess,
    public language: Language,
  ) {}

  static async open(
    browser: Browser,
    server: ServerProcess,
    {language = 'en', now, ...options}: PhoneOptions = {},
  ): Promise<Phone> {
    const context = await browser.newContext({
      viewport: {width: 360, height: 740},
      hasTouch: true,
      locale: language,
      timezoneId: 'Europe/Berlin',
      permissions: ['camera'],
      ...options,
    });
    await context.addInitScript(UNHURRIED_CLICKS);
    const phone = new Phone(await context.newPage(), server, language);
    const {page, faults} = phone;
    page.on('pageerror', error => faults.push(error.message));
    page.on('request', request => {
      const {protocol, origin} = new URL(request.url());
      if (
        protocol.startsWith('http') &&
        origin !== server.url &&
        !request.isNavigationRequest()
      ) {
        faults.push(`Called ${origin}`);
      }
    });
    if (now) {
      await page.clock.install({time: now});
    }
    await page.goto(server.url);
    return phone;
  }

  close(): Promise<void> {
    return this.page.context().close();
  }

  t(key: string, values: object = {}): string {
    return i18next.t(key, {lng: this.language, defaultValue: '', ...values});
  }

  control(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, {name, exact: true});
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  /** Waits for the text to be on screen. */
  sees(text: string | RegExp): Promise<void> {
    return this.text(text).first().waitFor();
  }

  tap(key: string, role: Role = 'button'): Promise<void> {
    return this.control(role, this.t(key)).click();
  }

  async askForCode(email = this.email): Promise<void> {
    const firstRun = this.control('button', this.t('actions.continue'));
    const field = this.control('textbox', this.t('welcome.email'));
    await firstRun.or(field).waitFor();
    if (await firstRun.isVisible()) {
      await firstRun.click();
    }
    await field.fill(email);
    await this.tap('welcome.sendLink');
  }

  async enterCode(code: string): Promise<void> {
    await this.control('textbox', this.t('welcome.code')).fill(code);
    await this.tap('welcome.signIn');
  }

  async signIn(email = this.email): Promise<void> {
    await this.askForCode(email);
    await this.enterCode((await this.server.nextCode()).code);
    await this.sees(this.t('home.headline'));
  }

  async shoot(): Promise<void> {
    await this.tap('tabs.Identify', 'tab');
    await this.tap('capture.shutter');
  }

  async choose(file: string): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('capture.gallery');
    await (await chooser).setFiles(file);
  }

  async pick(sample: string): Promise<void> {
    await this.tap('tabs.Identify', 'tab');
    await this.choose(samplePath(sample));
  }

  async save(): Promise<void> {
    await this.tap('result.save');
    await this.tap('actions.done');
  }

  async collect(...samples: string[]): Promise<void> {
    for (const sample of samples) {
      await this.pick(sample);
      await this.save();
    }
  }

  /** From the grid, where a card also tells of danger and of a guess. */
  openSpecies(name: string): Promise<void> {
    return this.page.getByRole('button', {name}).first().click();
  }

  async openSettings(): Promise<void> {
    await this.tap('tabs.Home', 'tab');
    await this.tap('settings.title');
  }

  /** The value of a statistic on the current screen. */
  async figure(key: string): Promise<string | undefined> {
    const label = await this.control(
      'group',
      new RegExp(`^${this.t(key)}: `),
    ).getAttribute('aria-label');
    return label?.split(': ')[1];
  }

  async stored<K extends Kind>(kind: K): Promise<RecordOf<K>[]> {
    return Object.entries(await readStorage(this.page))
      .filter(([key]) => key.split('/')[2] === kind)
      .map(([, value]) => JSON.parse(value).data);
  }
}
