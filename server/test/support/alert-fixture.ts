import { RELEASE_JOB_NAME } from '../../src/alerts/alert-job.service';
import { getLocalDate } from '../../src/common/calendar';
import { JobQueue } from '../../src/jobs/job-queue';
import { type FixtureMarket, loadMarket } from './market-fixture';
import type { TestServer } from './test-server';
import { createCard, createVault } from './vault-fixture';

export const RULE_SETTINGS = {
  thresholdPct: 10,
  direction: 'both',
  cooldownHours: 24,
  enabled: true,
};

interface ScenarioOptions {
  /** The default is a new card that costs €100 raw. */
  refId?: string;
  /** The fields of a vault item to target. Without them, the target is a watch. */
  item?: object;
  rule?: object;
  account?: object;
}

/** Creates a Pro user with one rule: by default 10% in both directions, with a 24-hour cooldown. */
export async function createAlertScenario(
  server: TestServer,
  options: ScenarioOptions = {},
) {
  const refId =
    options.refId ?? (await createCard(server, { raw_NM: { 0: 100 } }));
  const vault = await createVault(server, { plan: 'pro' });
  const { api } = vault;
  if (options.account) {
    await api.patch('/me').send(options.account).expect(200);
  }
  const targetId: string = options.item
    ? (await vault.addItem(refId, options.item)).id
    : (await api.post('/watches').send({ refId }).expect(201)).body.id;
  const ruleBody = {
    ...RULE_SETTINGS,
    targetType: options.item ? 'vault' : 'watch',
    targetId,
    ...options.rule,
  };
  const saveRule = (changes?: object) =>
    api.put('/alert-rules').send({ ...ruleBody, ...changes });
  const { body: rule } = await saveRule().expect(200);

  async function listItems(path: string): Promise<any[]> {
    return (await api.get(path).expect(200)).body.items;
  }

  async function loadAndCheck(time: string, market: FixtureMarket) {
    await server.setTime(time);
    await loadMarket(server, market);
    await server.runJobs();
  }

  return {
    ...vault,
    refId,
    targetId,
    rule,
    ruleBody,
    saveRule,
    loadAndCheck,
    listRules: () => listItems('/alert-rules'),
    listAlerts: () => listItems('/alerts'),
    listDueAlerts: () => listItems('/alerts/due'),
    listMail: () =>
      server.mail.messages.filter(message => message.to === vault.email),

    /** Loads `price` at `time`, as the card's price on that date, and runs the jobs. */
    loadPrice: (time: string, price: number, rowFields?: object) =>
      loadAndCheck(time, {
        prices: [
          {
            refId,
            trend: { [getLocalDate(new Date(time), 'UTC')]: price },
            ...rowFields,
          },
        ],
      }),

    /** Runs the job that is scheduled for every minute. */
    async runReleaseJob(time: string) {
      await server.setTime(time);
      await server.app.get(JobQueue).enqueue(RELEASE_JOB_NAME, {});
      await server.runJobs();
    },
  };
}
