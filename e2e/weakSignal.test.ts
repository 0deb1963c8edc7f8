import {eventually, withRealServer} from './support/session';

const {signedInPhone} = withRealServer();

const UPLOADS = '**/photos?*';

test('a slow upload shows its progress, and says that the photo is safe', async () => {
  const phone = await signedInPhone({now: '2027-01-06T12:00:00Z'});
  const devTools = await phone.page.context().newCDPSession(phone.page);
  const throttle = (uploadThroughput: number) =>
    devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await devTools.send('Network.enable');
  await throttle(6250);
  await phone.pick('ladybird');
  await phone.sees(/^Sending: [1-9]\d?%$/);
  await phone.page.clock.fastForward(12_000);
  await phone.sees(phone.t('identifying.slow'));
  await throttle(-1);
  await phone.sees('Save to collection');
});

test('a dead server is not called offline, and a lost reply leaves no photo behind', async () => {
  const phone = await signedInPhone();
  const before = (await phone.server.storedPhotos()).length;
  // The photo arrives, and what comes back is cut off.
  const devTools = await phone.page.context().newCDPSession(phone.page);
  devTools.on('Fetch.requestPaused', ({requestId}) =>
    devTools.send('Fetch.failRequest', {
      requestId,
      errorReason: 'ConnectionReset',
    }),
  );
  await devTools.send('Fetch.enable', {
    patterns: [{urlPattern: '*/photos\\?*', requestStage: 'Response'}],
  });
  await phone.pick('ladybird');
  await phone.sees(phone.t('identifying.unreachable'));
  expect(await phone.server.storedPhotos()).toHaveLength(before + 1);

  await phone.tap('actions.discard');
  await eventually(async () =>
    expect(await phone.stored('waiting')).toEqual([]),
  );
  await eventually(async () =>
    expect(await phone.server.storedPhotos()).toHaveLength(before),
  );
});

test("a server's full disk is named, and the photo goes when there is room", async () => {
  const phone = await signedInPhone();
  await phone.page.route(UPLOADS, route =>
    route.fulfill({
      status: 503,
      headers: {'retry-after': '1'},
      json: {error: 'storage_full', message: 'The disk is full.'},
    }),
  );
  await phone.pick('ladybird');
  await phone.sees(phone.t('identifying.serverFull'));
  expect(await phone.stored('waiting')).toMatchObject([{failures: 0}]);
  await phone.page.unroute(UPLOADS);
  await phone.sees('Save to collection');
});
