import {clientOf} from '../support/testServer';

/** Stands between a phone and the real server, and spoils one request in three. */
export class FaultyNetwork {
  faults = {
    dropped: 0,
    replyLost: 0,
    repeated: 0,
    late: 0,
    restarted: 0,
    databaseCut: 0,
  };
  isCalm = false;
  held = [];
  underWay = new Set();

  constructor(server, random) {
    Object.assign(this, {server, random, instance: server.addInstance()});
  }

  answer = request => {
    const answer = this.carry(request);
    const done = () => this.underWay.delete(answer);
    this.underWay.add(answer);
    answer.then(done, done);
    return answer;
  };

  idle() {
    return Promise.allSettled([...this.underWay]);
  }

  /** Requests that timed out long ago arrive after all, newest first. */
  async releaseHeld() {
    for (const request of this.held.splice(0).reverse()) {
      await this.deliver(request);
    }
  }

  async deliver({method, url, body, token}) {
    return clientOf(await this.instance, token).send(method, url, body);
  }

  strikes(fault, chance) {
    const doesStrike = !this.isCalm && this.random.chance(chance);
    this.faults[fault] += Number(doesStrike);
    return doesStrike;
  }

  async carry(request) {
    if (this.strikes('dropped', 0.08)) {
      throw new Error('The request was dropped.');
    }
    if (this.strikes('late', 0.08)) {
      this.held.push(request);
      throw new Error('The request timed out.');
    }
    const [reply] = await Promise.all([
      this.deliver(request),
      this.strikes('repeated', 0.08) && this.deliver(request),
      this.strikes('databaseCut', 0.01) &&
        this.server.database.cutConnections(),
      this.strikes('restarted', 0.005) && this.restart(),
    ]);
    if (this.strikes('replyLost', 0.08)) {
      throw new Error('The reply was dropped.');
    }
    return reply;
  }

  restart() {
    this.instance = this.instance.then(async old => {
      await old.close();
      return this.server.addInstance();
    });
    return this.instance;
  }
}
