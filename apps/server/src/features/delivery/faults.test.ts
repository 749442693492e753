import { hour, minute, second } from '@finlit/shared/time/units';
import { expect, onTestFinished, test } from 'vitest';
import { transact } from '../../db/transact';
import { flows } from '../../flows/list';
import { createJobRunner } from '../../jobs/runner';
import { createClient } from '../../testing/client';
import { startClerk } from '../../testing/stand-ins/clerk';
import { startExpo } from '../../testing/stand-ins/expo';
import { faults } from '../../testing/stand-ins/http';
import { startSmtp } from '../../testing/stand-ins/smtp';
import { startTestServer } from '../../testing/test-server';
import { features } from '../list';
import { createUser } from '../people/service';

const names = ['clerk', 'expo', 'smtp'];
const patiently = { timeout: 60_000 };

test.each(names.flatMap((name) => faults.map((fault) => [name, fault])))(
  'while %s is %s, requests and the other services carry on, and afterwards nothing is lost or doubled',
  async (troubled, fault) => {
    const services = { clerk: await startClerk(), expo: await startExpo(), smtp: await startSmtp() };
    const { clerk, expo, smtp } = services;
    const { context, clock, url, passTime } = await startTestServer({
      env: { ...clerk.env, ...expo.env, ...smtp.env, LOG_LEVEL: 'silent' },
    });
    async function member(role, email) {
      await transact(context, (work) =>
        createUser(work, { role, email, name: email, birthMonth: '2000-01' }),
      );
      const client = createClient(
        url,
        await clerk.token(clerk.addUser(email), clock.now(), { exp: clock.now() }),
      );
      await client.call('GET /me');
      return client;
    }
    const staff = await member('staff', 'dana@example.org');
    const leaver = await member('volunteer', 'bea@example.org');
    const ana = await member('alumna', 'ana@example.org');
    await ana.call('POST /me/devices', { body: { token: 'ExponentPushToken[phone]' } });

    const callsBefore = services[troubled].calls.length;
    services[troubled].setFault(fault);
    await leaver.call('DELETE /me');
    await staff.call('POST /announcements', {
      body: { title: 'Snow day', body: 'Stay home.', audience: {} },
    });

    const done = () => ({
      clerk: 3 - clerk.users.size,
      expo: expo.pushed.length,
      smtp: smtp.received.length,
    });
    const all = { clerk: 1, expo: 1, smtp: 1 };
    const hasTried = () => services[troubled].calls.length > callsBefore;
    // A drain would wait for a slow service, so there the queues run in their own loops, as in production.
    const runner = await createJobRunner(
      context,
      [...features, ...flows].flatMap(({ jobs = [] }) => jobs),
    );
    onTestFinished(runner.stop);
    if (fault === 'slow') runner.start();
    if (fault === 'slow') context.mailSender.start();
    async function progress() {
      clock.advance(fault === 'slow' ? 50 : 2 * second);
      if (fault !== 'slow') await runner.drain().then(context.mailSender.drain);
      return { ...done(), hasTried: hasTried() };
    }
    await expect.poll(progress, patiently).toEqual({ ...all, [troubled]: 0, hasTried: true });
    expect((await ana.call('GET /me/notifications')).items).toHaveLength(1);

    services[troubled].setFault(null);
    await runner.stop();
    for (const wait of [minute, hour]) await passTime(wait);
    expect(done()).toEqual(all);
    expect((await staff.call('GET /delivery/failed-jobs')).items).toEqual([]);
  },
);
