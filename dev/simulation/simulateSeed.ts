import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError, NO_RESPONSE_STATUS } from '../../frontend/src/api/apiError';
import { readRows } from '../../frontend/src/sync/readRows';
import { syncAccount } from '../../frontend/src/sync/syncAccount';
import { seedAccount } from '../stack/controls';
import { FaultyNetwork } from './faultyNetwork';
import { checkInvariants } from './invariants';
import { type ActionContext, MEMBER_ACTIONS, MemberHistory } from './memberActions';
import { SeededRandom } from './random';
import { SimulatedDevice } from './simulatedDevice';

const DEVICE_COUNT = 3;
const STEP_COUNT = 150;
const MAX_CLOCK_SKEW_MS = 2 * 3_600_000;
const JOB_POLL_INTERVAL_MS = 50;
const MAX_JOB_POLL_COUNT = 600;

async function performMemberAction(context: ActionContext): Promise<void> {
  await context.random.drawItem(MEMBER_ACTIONS)?.(context);
}

function ignoreNetworkFault(error: unknown): void {
  if (!(error instanceof ApiError && error.status === NO_RESPONSE_STATUS)) throw error;
}

/** Asks for a reflection on one entry and waits for it, so that the job cannot reorder the run. */
async function reflectOnEntry(observer: SimulatedDevice, history: MemberHistory): Promise<void> {
  const { api, createId, database } = observer;
  await syncAccount(observer);
  const [entry] = await readRows(database.orm, 'journalEntry', { search: 'word', limit: 1 });
  if (!entry) return;

  await api.requestReflection({ id: createId(), entryId: entry.id });
  history.reflectedEntryIds.add(entry.id);
  for (let pollCount = 0; pollCount < MAX_JOB_POLL_COUNT; pollCount += 1) {
    await syncAccount(observer);
    const entries = await readRows(database.orm, 'journalEntry');
    if (entries.every(({ reflectionStatus }) => reflectionStatus !== 'pending')) return;
    await sleep(JOB_POLL_INTERVAL_MS);
  }
}

async function performStep(context: ActionContext, network: FaultyNetwork): Promise<void> {
  const { device, random } = context;
  const percentile = random.drawInteger(100);
  if (percentile < 65) await performMemberAction(context);
  else if (percentile < 88) await syncAccount(device).catch(ignoreNetworkFault);
  else if (percentile < 92) await network.deliverDelayedRequest();
  else if (percentile < 95) await device.restart();
  else device.clockSkewMs = random.drawInteger(2 * MAX_CLOCK_SKEW_MS) - MAX_CLOCK_SKEW_MS;
}

/** Runs three devices of one new free account, then throws if an invariant does not hold. */
export async function simulateSeed(seed: number): Promise<void> {
  const { token } = await seedAccount('free_day_4', 'UTC');
  const random = new SeededRandom(seed);
  const history = new MemberHistory();
  const network = new FaultyNetwork(random);

  async function createDevice(): Promise<SimulatedDevice> {
    const device: SimulatedDevice = await SimulatedDevice.create(token, (request) =>
      network.send(request, async () => {
        if (random.drawChance(30)) await performMemberAction({ device, history, random });
      }),
    );
    return device;
  }

  const devices = await Promise.all(Array.from({ length: DEVICE_COUNT }, createDevice));
  const observer = await SimulatedDevice.create(token, fetch);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const device = random.drawItem(devices);
    if (device) await performStep({ device, history, random }, network);
    if (stepIndex === STEP_COUNT / 2) await reflectOnEntry(observer, history);
  }

  network.isReliable = true;
  // The second round brings each device the changes that the later devices pushed in the first.
  for (const device of [...devices, ...devices]) await syncAccount(device);
  const serverCopy = await SimulatedDevice.create(token, fetch);
  await syncAccount(serverCopy);
  await checkInvariants(devices, serverCopy, history);
  await Promise.all([...devices, observer, serverCopy].map((device) => device.destroy()));
}
