import type { Page } from '@playwright/test';
import type { FakeDeviceState } from '../../dev/fakes/fakeDevice';
import { getPhonePath, type LaunchOptions } from '../../dev/preview/launchOptions';
import type { SqlFault } from '../../dev/preview/phone/instrumentDatabases';
import type {} from '../../dev/preview/phoneHandle';
import type { SqlRow } from '../../src/database/sqlConnection';
import type { MasterTableName } from '../../src/domain/masterRecords';
import type { RootStackParamList } from '../../src/navigation/types';

const START_TIMEOUT_MS = 90_000;

/** Works the parts of the preview's phone that are not on its screen. */
export class PhoneDriver {
  constructor(readonly page: Page) {}

  async launch(options: LaunchOptions = {}): Promise<void> {
    const startFailure = this.page
      .waitForEvent('pageerror', { timeout: 0 })
      .then(error => Promise.reject(error));
    await Promise.race([startFailure, this.#load(options)]);
  }

  async #load(options: LaunchOptions): Promise<void> {
    await this.page.goto(getPhonePath(options));
    await this.page.waitForFunction(() => 'phone' in window, undefined, {
      timeout: START_TIMEOUT_MS,
    });
  }

  async waitUntilShopIsOpen(): Promise<void> {
    await this.page.waitForFunction(() => window.phone?.navigation.isReady());
  }

  async navigate<Route extends keyof RootStackParamList>(
    name: Route,
    params?: RootStackParamList[Route],
  ): Promise<void> {
    await this.page.evaluate(
      payload => window.phone.navigation.dispatch({ type: 'NAVIGATE', payload }),
      { name: name as string, params: params as object | undefined },
    );
  }

  async setDeviceState(changes: Partial<FakeDeviceState>): Promise<void> {
    await this.page.evaluate(state => window.phone.controls.setState(state), changes);
  }

  getDeviceState(): Promise<FakeDeviceState> {
    return this.page.evaluate(() => window.phone.controls.getState());
  }

  /** Shows `barcode` to the camera, which must be open. */
  async scanBarcode(barcode: string): Promise<void> {
    await this.page.getByTestId('camera').waitFor();
    await this.page.evaluate(code => window.phone.controls.scanBarcode(code), barcode);
  }

  async setSqlFault(fault: SqlFault | null): Promise<void> {
    await this.page.evaluate(value => window.phone.setSqlFault(value), fault);
  }

  executeSql(sql: string): Promise<SqlRow[]> {
    return this.page.evaluate(statement => window.phone.executeSql(statement), sql);
  }

  async findRecordId(table: MasterTableName, name: string): Promise<string> {
    const records = await this.executeSql(`SELECT id, name FROM ${table}`);
    const record = records.find(candidate => candidate.name === name);
    if (record === undefined) throw new Error(`No record in table=${table} has name=${name}`);
    return String(record.id);
  }
}
