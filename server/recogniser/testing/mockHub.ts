import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {fixtureFile, TINY_MODEL} from './tinyModel';

/** A status to answer with, or what to do with the body. */
type Fault = number | 'cut' | 'stall' | 'corrupt' | 'ignore-range';

export interface MockHub {
  url: string;
  /** One is used up by each request. */
  faults: Fault[];
  requests: {file: string; range?: string}[];
}

/** Serves the tiny model's files on loopback, afresh for each test. */
export function hubPerTest(): MockHub {
  const hub: MockHub = {url: '', faults: [], requests: []};
  const server = http.createServer(({url = '', headers: {range}}, response) => {
    const file = path.basename(url);
    hub.requests.push({file, range});
    const fault = hub.faults.shift();
    if (typeof fault === 'number') {
      response.writeHead(fault).end();
      return;
    }
    const whole = fs.readFileSync(
      fixtureFile(file.endsWith('.json') ? file : TINY_MODEL.weights.name),
    );
    const asked = fault === 'ignore-range' ? null : range?.match(/(\d+)-(\d*)/);
    const body = (fault === 'corrupt' ? whole.reverse() : whole).subarray(
      Number(asked?.[1] ?? 0),
      asked?.[2] ? Number(asked[2]) + 1 : undefined,
    );
    const status = body.length === 0 ? 416 : asked ? 206 : 200;
    response.writeHead(status, {'content-length': body.length});
    if (fault === 'cut' || fault === 'stall') {
      response.write(body.subarray(0, 1000));
      if (fault === 'cut') {
        setTimeout(() => response.destroy(), 300);
      }
    } else {
      response.end(body);
    }
  });
  beforeEach(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const {port} = server.address() as AddressInfo;
    Object.assign(hub, {
      url: `http://127.0.0.1:${port}`,
      faults: [],
      requests: [],
    });
  });
  afterEach(async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
  });
  return hub;
}
