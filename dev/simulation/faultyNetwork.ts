import type { SeededRandom } from './random';

const FAULT_PERCENT = 12;

/** Loses, repeats and delays the requests of every device until `isReliable` is set. */
export class FaultyNetwork {
  isReliable = false;
  private readonly random: SeededRandom;
  private readonly delayedRequests: Request[] = [];

  constructor(random: SeededRandom) {
    this.random = random;
  }

  /** whileInFlight runs after the server has answered and before the device gets the response. */
  async send(request: Request, whileInFlight: () => Promise<void>): Promise<Response> {
    if (this.isReliable) return fetch(request);

    if (this.hasFault()) this.delayedRequests.push(request.clone());
    if (this.hasFault()) throw new Error('Simulated loss of the request');
    if (this.hasFault()) await discardResponse(request.clone());
    const response = await fetch(request);
    const bufferedResponse = new Response(await response.text(), { status: response.status });
    await whileInFlight();
    if (this.hasFault()) throw new Error('Simulated loss of the response');
    return bufferedResponse;
  }

  /** Delivers the oldest delayed copy of a request, long after its sender has moved on. */
  async deliverDelayedRequest(): Promise<void> {
    const request = this.delayedRequests.shift();
    if (request) await discardResponse(request);
  }

  private hasFault(): boolean {
    return this.random.drawChance(FAULT_PERCENT);
  }
}

async function discardResponse(request: Request): Promise<void> {
  await (await fetch(request)).arrayBuffer();
}
