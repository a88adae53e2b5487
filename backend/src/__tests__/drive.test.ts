import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { estimateDrive } from '@dormer/domain';
import { osrmRouter } from '../adapters/osrm.adapter';
import { driveTimes } from '../services/drive.service';

const home = { lat: 30.217, lng: -97.796 };
const house = { lat: 30.508, lng: -97.679, address: '9 Elm St, New York, NY 10001' };
const unpinned = (address: string) => ({ address, lat: null, lng: null });

const log = { warn: jest.fn() };
const contextWith = (router?, timeZone = 'America/Chicago') => ({
  router,
  log,
  company: { timeZone },
});

test('a pin comes first, then the ZIP code’s centre with at least 10 minutes, and then it is unknown', async () => {
  const [downtown, nextDoor, roundRock, nowhere, noSuchZip] = [
    '1 Oak St, Austin, TX 78701',
    '3 Oak St, Austin, TX 78701',
    '5 Elm St, Round Rock, TX 78664',
    '78701 Ranch Road',
    '1 Oak St, TX 00000',
  ].map(unpinned);
  const drive = await driveTimes(contextWith(), [
    home,
    house,
    downtown,
    nextDoor,
    roundRock,
    nowhere,
    noSuchZip,
  ]);

  expect(drive(home, house)).toBe(estimateDrive(home, house));
  expect(drive(house, house)).toBe(0);
  expect(drive(downtown, nextDoor)).toBe(10);
  expect(drive(house, roundRock)).toBe(10);
  expect(drive(downtown, roundRock)).toBe(33);
  expect([drive(home, nowhere), drive(noSuchZip, home)]).toEqual([null, null]);
});

test('a company abroad has no drive to Manhattan for its own postcode', async () => {
  const stops = [{ lat: 13.73, lng: 100.56 }, unpinned('8 Sukhumvit Rd, Bangkok 10110')];
  expect((await driveTimes(contextWith(undefined, 'Asia/Bangkok'), stops))(...stops)).toBeNull();
});

describe('with an OSRM server', () => {
  const asked: string[] = [];
  let answer: (response: ServerResponse) => void;
  const osrm = createServer((request, response) => {
    asked.push(request.url);
    answer(response);
  });
  beforeAll(() => once(osrm.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => osrm.close().closeAllConnections());

  const json = (status: number, body: object) => (response: ServerResponse) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  const table = (there: number | null, back: number | null, snapMetres = 4.1) => {
    const waypoints = [12.5, snapMetres].map((distance) => ({
      name: '',
      hint: '',
      location: [0, 0],
      distance,
    }));
    return json(200, {
      code: 'Ok',
      durations: [
        [0, there],
        [back, 0],
      ],
      sources: waypoints,
      destinations: waypoints,
    });
  };
  const timesFor = (stops) =>
    driveTimes(contextWith(osrmRouter(`http://127.0.0.1:${osrm.address().port}`)), stops);

  test('its times are used, each way, from one call with longitudes first', async () => {
    answer = table(1500.4, 1800);
    const drive = await timesFor([home, house, { ...home }]);
    expect([drive(home, house), drive(house, home)]).toEqual([26, 30]);
    expect(asked).toEqual(['/table/v1/driving/-97.796000,30.217000;-97.679000,30.508000']);
  });

  test('a leg to a ZIP code’s centre is still at least 10 minutes', async () => {
    answer = table(60, 60);
    const stops = [home, unpinned('1 Oak St, Austin, TX 78745')];
    expect((await timesFor(stops))(...stops)).toBe(10);
  });

  test.each([
    ['finds no road', table(null, null)],
    ['has no map around a stop', table(60, 60, 90_000)],
    ['refuses', json(400, { code: 'TooBig', message: 'Too many table coordinates' })],
    ['answers with something else', (response) => response.end('<html>')],
    ['hangs up', (response) => response.destroy()],
    ['never answers', () => undefined],
  ])('the estimate is used when it %s', async (_, failure) => {
    answer = failure;
    expect((await timesFor([home, house]))(home, house)).toBe(estimateDrive(home, house));
  });
});
