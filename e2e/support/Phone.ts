import { expect, type Page } from '@playwright/test'

import type { FakeDeviceState } from '../../dev/fakes/fakeDevice'

/** The password to give a factory for a user who signs in. */
export const TEST_PASSWORD = 'correct-horse-battery'

export type Credentials = { email: string; password?: string }

const PULL_DISTANCE = 120

/** The app in its own browser context, with the controls that a real phone's user has outside the app. */
export class Phone {
  readonly page: Page
  private readonly serverUrl: string

  constructor(page: Page, serverUrl: string) {
    this.page = page
    this.serverUrl = serverUrl
  }

  /** Launches the app at `path`, as a link does. */
  async launch(path = '/'): Promise<void> {
    await this.page.goto(path)
    await this.waitForDevice()
  }

  /** Kills and relaunches the app on its current screen. */
  async reload(): Promise<void> {
    await this.page.reload()
    await this.waitForDevice()
  }

  /** Signs in through the server's page, and waits for the first sync to open the Inspections tab. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.submitSignInPage(credentials)
    await expect(this.page.getByRole('tab', { name: 'Inspections' })).toBeVisible({ timeout: 60_000 })
  }

  /** Presses the visible sign-in button and submits the server's page, without waiting for the app. */
  async submitSignInPage({ email, password = TEST_PASSWORD }: Credentials): Promise<void> {
    const [popup] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.page.getByRole('button', { name: /^Sign in/ }).click()
    ])
    await popup.getByLabel('Email').fill(email)
    await popup.getByLabel('Password', { exact: true }).fill(password)
    // The popup closes itself once it is redirected.
    await popup.getByRole('button', { name: 'Sign in' }).dispatchEvent('click')
  }

  /** Airplane mode: the device reports no network, and every request to the server fails. It survives a reload. */
  async goOffline(): Promise<void> {
    await this.page.context().route(`${this.serverUrl}/**`, route => route.abort('internetdisconnected'))
    await this.setDevice({ isOnline: false })
  }

  async goOnline(): Promise<void> {
    await this.page.context().unroute(`${this.serverUrl}/**`)
    await this.setDevice({ isOnline: true })
  }

  /** Drags the visible list down, and waits for the sync that it starts. The list must be scrolled to its top. */
  async pullToSync(): Promise<void> {
    const list = this.page.getByTestId('refresh-control').filter({ visible: true }).last()
    const indicator = list.getByLabel('Refreshing')
    await expect(indicator).toBeHidden({ timeout: 60_000 })

    await list.hover({ position: { x: 4, y: 4 } })
    await this.page.mouse.down()
    await list.hover({ position: { x: 4, y: 4 + PULL_DISTANCE } })
    await this.page.mouse.up()

    await expect(indicator).toBeHidden({ timeout: 60_000 })
  }

  async setDevice(state: Partial<FakeDeviceState>): Promise<void> {
    await this.page.evaluate(newState => window.fakeDevice.setState(newState), state)
  }

  readDevice(): Promise<FakeDeviceState> {
    return this.page.evaluate(() => window.fakeDevice.getState())
  }

  /** Sets what the next camera or gallery call returns. */
  async setNextImages(images: Buffer[]): Promise<void> {
    await this.setDevice({ nextImageUris: images.map(createDataUri) })
  }

  private async waitForDevice(): Promise<void> {
    await this.page.waitForFunction(() => 'fakeDevice' in window)
  }
}

function createDataUri(image: Buffer): string {
  return `data:application/octet-stream;base64,${image.toString('base64')}`
}
