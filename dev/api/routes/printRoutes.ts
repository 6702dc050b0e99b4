import type { Schemas } from '../../../src/api/operationTypes';
import { createId } from '../../../src/domain/ids';
import type { FakeApiServer } from '../FakeApiServer';
import { defineRoute, FakeHttpError, type FakeRequestContext } from '../fakeRoute';

export const FAKE_DEVICE_CODE = '7K2M-9QXD-4WHT-B6RC-E31A';

interface FakePrintState {
  printers: Schemas['CloudPrinterSummary'][];
  printerIdsByJobId: Record<string, string>;
}

/** A job finishes when it is first read: printed, or failed with its printer's `fault`. */
export function getFakePrintState(server: FakeApiServer, shopId: string): FakePrintState {
  return server.getAreaState<FakePrintState>(`printing:${shopId}`, {
    printers: [],
    printerIdsByJobId: {},
  });
}

function getState({ server, getShop }: FakeRequestContext): FakePrintState {
  return getFakePrintState(server, getShop().id);
}

function getPrinter(request: FakeRequestContext, id: string | undefined) {
  const printer = getState(request).printers.find(candidate => candidate.id === id);
  if (!printer) throw new FakeHttpError(404, 'not_found');
  return printer;
}

export const printRoutes = [
  defineRoute('post', '/print/device-codes', () => ({
    deviceCode: FAKE_DEVICE_CODE,
    serverUrl: `https://tillbook.example/cloudprnt/${FAKE_DEVICE_CODE}`,
  })),

  defineRoute('get', '/print/printers', request => getState(request).printers),

  defineRoute('post', '/print/printers', request => {
    const { deviceCode, name, dotCount } = request.body;
    if (deviceCode !== FAKE_DEVICE_CODE) throw new FakeHttpError(422, 'invalid_device_code');
    const printer = { id: createId(), name, dotCount, fault: null };
    getState(request).printers.push(printer);
    return printer;
  }),

  defineRoute('delete', '/print/printers/{printer_id}', request => {
    const { printers } = getState(request);
    printers.splice(printers.indexOf(getPrinter(request, request.path.printer_id)), 1);
  }),

  defineRoute('post', '/print/jobs', request => {
    const { id, printerId } = request.body;
    getState(request).printerIdsByJobId[id] = getPrinter(request, printerId).id;
    return { status: 'converting', fault: null };
  }),

  defineRoute('get', '/print/jobs/{job_id}', request => {
    const { fault } = getPrinter(request, getState(request).printerIdsByJobId[request.path.job_id]);
    return { status: fault ? 'failed' : 'printed', fault };
  }),
];
