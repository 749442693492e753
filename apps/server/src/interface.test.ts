// Operators' scripts rely on these names. Nothing here uses the contract, so that renaming a field fails it.
import { hour } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { addStaff } from './commands/staff-add';
import { startTestServer } from './testing/test-server';

const fieldsOf = {
  user: 'id name email phone role schoolId gradYear sharePhone shareEmail notifyReminders notifyEnrollment createdAt',
  school: 'id name city timeZone active',
  program: 'id schoolId title term description capacity registrationOpen startDate endDate seatsLeft',
  enrollment: 'id userId programId status cohortId updatedAt',
  session: 'id cohortId kind title startsAt endsAt location videoUrl volunteerIds audience',
  resource: 'id title url fileType topic roles sessionId createdAt',
  module: 'id order title lessons',
  lesson: 'id title url facilitatorOnly',
  posting: 'id title employer location type deadline applyUrl createdAt',
  notification: 'id userId kind title body targetType targetId readAt sentAt',
};

function expectRecord(kind, record, values = {}) {
  expect(Object.keys(record)).toEqual(expect.arrayContaining(fieldsOf[kind].split(' ')));
  expect(record).toMatchObject({ id: expect.any(String), ...values });
  return record;
}

/** Gives each answer's JSON. A refusal must be a problem document, and throws its status and detail. */
function connect(url, token) {
  return async (line, body) => {
    const [method, path] = line.split(' ');
    const isFile = typeof body === 'string';
    const reply = await fetch(`${url}/api/v1${path}`, {
      method,
      headers: {
        'content-type': isFile ? 'text/csv' : 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: isFile ? body : JSON.stringify(body),
    });
    if (reply.ok) return reply.status === 204 ? null : reply.json();
    expect(reply.headers.get('content-type')).toContain('application/problem+json');
    throw new Error(`${reply.status} ${(await reply.json()).detail}`);
  };
}

async function start() {
  const server = await startTestServer();
  const visitor = connect(server.url);
  async function signIn(email) {
    await visitor('POST /auth/code', { email });
    const [code] = server.printed
      .findLast((line) => line.includes(email))
      .split(email)[1]
      .match(/\d{6}/);
    return connect(server.url, (await visitor('POST /auth/session', { email, code })).token);
  }
  await addStaff(server.context, 'dana@example.org', 'Dana Cole');
  const staff = await signIn('dana@example.org');
  const place = { name: 'Lincoln High', city: 'Albany', timeZone: 'America/New_York' };
  const { id: schoolId } = expectRecord('school', await staff('POST /schools', place), {
    ...place,
    active: true,
  });
  const details = {
    schoolId,
    title: 'Money Basics',
    term: 'Spring 2027',
    description: 'Ten weeks.',
    capacity: 1,
    registrationOpen: true,
    startDate: '2027-01-12',
    endDate: '2027-04-06',
  };
  const { id: programId } = expectRecord('program', await staff('POST /programs', details), {
    ...details,
    seatsLeft: 1,
  });

  async function signUp(name, role, birthMonth = role === 'student' ? '2010-05' : '1995-05') {
    const api = await signIn(`${name.toLowerCase()}@example.org`);
    const profile = {
      name,
      role,
      schoolId,
      gradYear: { student: 2028, alumna: 2013, volunteer: null }[role],
    };
    const { id } = expectRecord('user', await api('PUT /me', { ...profile, birthMonth }), profile);
    return Object.assign(api, { id });
  }
  async function seatAna() {
    const ana = await signUp('Ana', 'student');
    const { id } = await ana('POST /enrollments', { programId });
    return { ana, ...(await staff(`PATCH /enrollments/${id}`, { status: 'approved' })) };
  }
  return { server, visitor, staff, signIn, signUp, seatAna, schoolId, programId, details };
}

test('a script takes students from sign-up to a seat, and on to deleting an account', async () => {
  const { staff, signUp, programId, details } = await start();
  const [ana, bea] = [await signUp('Ana', 'student'), await signUp('Bea', 'student')];
  expectRecord('program', (await ana('GET /programs')).items[0], { id: programId, seatsLeft: 1 });
  const { id } = expectRecord('enrollment', await ana('POST /enrollments', { programId }), {
    status: 'pending',
    userId: ana.id,
  });
  await expect(ana('POST /enrollments', { programId })).rejects.toThrow("409 You've already registered");
  const { cohortId } = expectRecord(
    'enrollment',
    await staff(`PATCH /enrollments/${id}`, { status: 'approved' }),
    { cohortId: expect.any(String) },
  );
  expectRecord('notification', (await ana('GET /me/notifications')).items[0], {
    kind: 'enrollment',
    readAt: null,
  });
  expect(await bea('POST /enrollments', { programId })).toMatchObject({ status: 'waitlisted' });

  const choices = {
    name: 'Bea Cruz',
    phone: '212-555-0100',
    shareEmail: true,
    sharePhone: false,
    notifyReminders: false,
    notifyEnrollment: false,
  };
  expectRecord('user', await bea('PATCH /me', { ...choices, pushToken: 'ExponentPushToken[bea]' }), choices);
  await expect(bea('PATCH /me', { sharePhone: true })).rejects.toThrow(
    '400 You can share your phone number once you are 18',
  );
  await expect(bea('PATCH /me', { role: 'staff' })).rejects.toThrow('400');
  expect(await bea('PATCH /me', { schoolId: details.schoolId, gradYear: 2029 })).toMatchObject({
    gradYear: 2029,
  });
  await expect(ana('PATCH /me', { gradYear: 2029 })).rejects.toThrow('400 Ask program staff');
  expectRecord('program', await staff(`PATCH /programs/${programId}`, { ...details, capacity: 2 }), {
    seatsLeft: 0,
  });
  expectRecord('enrollment', (await bea('GET /me/enrollments')).items[0], { status: 'approved', cohortId });
  expect(await bea('GET /me/notifications')).toEqual({ items: [], nextCursor: null });

  await staff(`PUT /cohorts/${cohortId}/members/${bea.id}`);
  const members = async () => (await ana(`GET /cohorts/${cohortId}/members`)).items;
  expect(await members()).toMatchObject([
    { id: ana.id, name: 'Ana', role: 'student', email: null },
    { id: bea.id, email: 'bea@example.org', phone: null },
  ]);
  await bea('DELETE /me');
  await expect(bea('GET /me')).rejects.toThrow('401');
  expect(await members()).toMatchObject([{ id: ana.id }]);
  expect(await ana(`PATCH /enrollments/${id}`, { status: 'withdrawn' })).toMatchObject({
    status: 'withdrawn',
  });
});

test('a script fills a schedule with sessions, events, a series and resources', async () => {
  const { server, staff, signUp, seatAna } = await start();
  const { ana, cohortId } = await seatAna();
  const [vera, ada] = [await signUp('Vera', 'volunteer'), await signUp('Ada', 'alumna')];
  await staff(`PUT /cohorts/${cohortId}/members/${vera.id}`, {});
  const check = { clearedOn: '2027-01-04', expiresOn: '2028-01-04' };
  expect(await staff(`PUT /users/${vera.id}/background-check`, check)).toMatchObject(check);

  const times = { startsAt: '2027-01-12T16:00:00.000Z', endsAt: '2027-01-12T17:00:00.000Z' };
  const lesson = { kind: 'session', title: 'Budgets', ...times, cohortId };
  const { id: sessionId } = expectRecord('session', await staff('POST /sessions', lesson), lesson);
  const more = { location: 'Room 204', videoUrl: 'https://example.org/call', volunteerIds: [vera.id] };
  expectRecord('session', await staff(`PATCH /sessions/${sessionId}`, { ...more, audience: [] }), {
    ...lesson,
    ...more,
  });
  const event = { kind: 'career_event', title: 'Panel', ...times, audience: ['alumna'] };
  expectRecord('session', await staff('POST /sessions', event), { ...event, cohortId: null });
  const plan = {
    title: 'Plan',
    url: 'https://example.org/plan',
    fileType: 'pdf',
    topic: 'budgeting',
    roles: ['volunteer'],
    sessionId,
  };
  expectRecord('resource', await staff('POST /resources', plan), plan);

  expect((await vera('GET /me/schedule')).items).toMatchObject([
    { id: sessionId, resources: [{ title: 'Plan', url: plan.url }] },
  ]);
  expectRecord('resource', (await vera('GET /resources')).items[0], plan);
  expect((await ana('GET /resources')).items).toEqual([]);
  expect((await ada('GET /me/schedule')).items).toMatchObject([event]);
  await server.passTime(hour);
  expect((await ana('GET /me/notifications')).items[0]).toMatchObject({
    kind: 'reminder',
    targetType: 'session',
    targetId: sessionId,
  });

  await staff(`DELETE /sessions/${sessionId}`);
  await staff('POST /session-series', {
    cohortId,
    title: 'Club',
    firstDate: '2027-03-09',
    lastDate: '2027-03-16',
    startTime: '15:30',
    endTime: '16:30',
  });
  const { items } = await ana('GET /me/schedule');
  expect(items.map(({ startsAt }) => startsAt)).toEqual([
    '2027-03-09T20:30:00.000Z',
    '2027-03-16T19:30:00.000Z',
  ]);
  expectRecord('session', items[0], { resources: [] });
});

test('a script adds the curriculum and postings, and pages through a list', async () => {
  const { server, visitor, staff, signUp } = await start();
  const ana = await signUp('Ana', 'student');
  await staff('POST /curriculum/starter');
  const [first] = (await ana('GET /curriculum')).items;
  expectRecord('lesson', expectRecord('module', first).lessons[0], { facilitatorOnly: false });

  const posting = {
    title: 'Analyst',
    employer: 'Harbor Bank',
    location: 'Albany',
    type: 'internship',
    deadline: '2027-01-11',
    applyUrl: 'https://example.org/apply',
  };
  expectRecord('posting', await staff('POST /postings', posting), posting);
  expectRecord('posting', (await ana('GET /postings?timeZone=America/Los_Angeles')).items[0], posting);
  expect((await ana('GET /postings?timeZone=Asia/Tokyo')).items).toEqual([]);

  for (let count = 0; count < 50; count++)
    await staff('POST /schools', {
      name: `School ${count}`,
      city: 'Troy',
      timeZone: 'America/New_York',
      active: true,
    });
  const page = await ana('GET /schools');
  const rest = await ana(`GET /schools?cursor=${page.nextCursor}`);
  expect([page.items.length, rest.items.length, rest.nextCursor]).toEqual([50, 1, null]);
  expect((await ana('GET /schools?limit=200')).items).toEqual([...page.items, ...rest.items]);
  await expect(ana('GET /schools?limit=201')).rejects.toThrow('400 Limit can be at most 200');
  await expect(ana('POST /postings', posting)).rejects.toThrow('403');
  await expect(visitor('GET /me')).rejects.toThrow('401');
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
  expect((await visitor('GET /openapi.json')).paths).toHaveProperty(['/enrollments/{id}']);
});

test('a script imports schools, people and postings, and an imported student finds her place', async () => {
  const { staff, signIn, schoolId, programId } = await start();
  const counts = (created, unchanged = 0) => ({ created, updated: 0, unchanged, problems: [] });
  const schools = 'name,city\nGarfield High,Seattle\n';
  expect(await staff('POST /imports/schools?timeZone=America/Los_Angeles', schools)).toMatchObject(counts(1));
  expect((await staff('GET /schools')).items).toHaveLength(1);
  expect(
    await staff('POST /imports/schools?timeZone=America/Los_Angeles&commit=true', schools),
  ).toMatchObject(counts(1));
  const postings =
    'title,employer,location,type,deadline,applyUrl\nTeller,Harbor Bank,Troy,job,2027-03-01,https://example.org/a\n';
  expect(await staff('POST /imports/postings?commit=true', postings)).toMatchObject(counts(1));

  const people = '\uFEFFemail,name\r\n Ana@example.org,Ana Núñez\r\n';
  const asStudents = `POST /imports/people?commit=true&role=student&schoolId=${schoolId}`;
  expect(await staff(asStudents, people)).toMatchObject(counts(1));
  expect(await staff(asStudents, people)).toMatchObject(counts(0, 1));
  await expect(staff(asStudents, `${people}not an address,Bea\r\n`)).rejects.toThrow('Row 3');
  await staff(`${asStudents}&programId=${programId}`, people);

  const ana = await signIn('ana@example.org');
  const profile = { name: 'Ana Núñez', role: 'student', schoolId, gradYear: 2028 };
  expectRecord('user', await ana('PUT /me', { ...profile, birthMonth: '2010-05' }), profile);
  expect((await ana('GET /me/enrollments')).items).toMatchObject([{ programId, status: 'approved' }]);
  expect((await ana('GET /postings')).items).toMatchObject([{ title: 'Teller', deadline: '2027-03-01' }]);
  expect(await staff('GET /reports/impact')).toMatchObject({ registered: 1, approved: 1 });
});
