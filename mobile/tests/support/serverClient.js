// Arranges records through the real API, for the acceptance checks and the browser tests.
const { randomUUID } = require('node:crypto');

const samplePhotos = require('../../dev/fakes/samplePhotos.json');

const PASSWORD = 'correct horse';
const PROPERTY_POSITION = { lat: 36.5957, lng: -4.6373 };

function createServerClient(apiUrl) {
  async function sendRequest(token, method, path, body) {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${method} ${path} returned status=${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  /** A `{token, user}` session with `get`, `post`, `put`, `patch`, `delete` and `uploadPhoto`. */
  function createActor(session) {
    const bindMethod = (method) => (path, body) => sendRequest(session.token, method, path, body);
    return {
      ...session,
      get: bindMethod('GET'),
      post: bindMethod('POST'),
      put: bindMethod('PUT'),
      patch: bindMethod('PATCH'),
      delete: bindMethod('DELETE'),
      async uploadPhoto(sampleName = 'before') {
        const form = new FormData();
        form.append('purpose', 'photo');
        form.append('file', await (await fetch(samplePhotos[sampleName])).blob(), 'photo.jpg');
        return (await sendRequest(session.token, 'POST', '/files', form)).fileKey;
      },
    };
  }

  const anonymous = createActor({ token: 'none' });

  /** `firstName` is that of a seeded login, such as 'karin', 'mateo' or 'ines'. */
  async function signIn(firstName) {
    const [{ password }] = await anonymous.get('/dev/logins');
    const email = `${firstName}@example.com`;
    return createActor(await anonymous.post('/auth/login', { email, password }));
  }

  async function createOwner(name = 'Astrid Berg') {
    const form = { name, email: `${randomUUID()}@example.com`, password: PASSWORD };
    return createActor(await anonymous.post('/auth/signup', form));
  }

  /** A vetted crew member with no jobs. */
  async function createCrew(name = 'Lucas Vega') {
    const email = `${randomUUID()}@example.com`;
    const invitation = {
      role: 'crew',
      name,
      email,
      locale: 'en',
      categories: ['pool'],
      vetted: true,
    };
    await (await signIn('ines')).post('/team', invitation);
    const form = { email, code: await readEmailedCode(email, /invited/), password: PASSWORD };
    return createActor(await anonymous.post('/auth/invitation/accept', form));
  }

  /** Waits for an email, which the server sends after its response. */
  async function readEmailedCode(address, subjectPattern) {
    const isMatch = ({ recipient, subject }) =>
      recipient === address && subjectPattern.test(subject);
    for (;;) {
      const email = (await anonymous.get('/dev/emails')).findLast(isMatch);
      if (email) return email.body.match(/\d{6}/)[0];
    }
  }

  function createProperty(owner, overrides) {
    const form = { name: 'Casa Almendra', address: 'Calle Larga 3, Mijas', type: 'villa' };
    return owner.post('/properties', { ...form, ...PROPERTY_POSITION, ...overrides });
  }

  /** The server's clock can be ahead of this machine's. */
  async function advanceClock(advanceSeconds = 0) {
    return (await anonymous.post('/dev/clock', { advanceSeconds })).now;
  }

  async function postEvent({ crew, visit }, type, sampleName) {
    const event = { type, at: await advanceClock(), photoKey: await crew.uploadPhoto(sampleName) };
    await crew.post(`/visits/${visit.id}/events`, event);
  }

  // Each step returns what it adds to the job.
  const JOB_STEPS = {
    submitted: async ({ owner, property, description }) => ({
      request: await owner.post('/requests', {
        propertyId: property.id,
        description,
        photoKeys: [await owner.uploadPhoto()],
        category: 'pool',
      }),
    }),
    quoted: async ({ agent, request }) => ({
      quote: await agent.post(`/requests/${request.id}/quotes`, {
        lines: [{ code: 'POOL-PUMP', qty: 2 }],
      }),
    }),
    accepted: async ({ owner, quote }) => ({
      quote: await owner.post(`/quotes/${quote.id}/accept`),
    }),
    scheduled: async ({ agent, crew, request }) => ({
      visit: await agent.post(`/requests/${request.id}/visits`, {
        crewId: crew.user.id,
        scheduledAt: await advanceClock(),
      }),
    }),
    async started(job) {
      const checkIn = { ...PROPERTY_POSITION, accuracyM: 8, at: await advanceClock() };
      await job.crew.post(`/visits/${job.visit.id}/check-ins`, checkIn);
      await postEvent(job, 'start', 'before');
    },
    finished: (job) => postEvent(job, 'finish', 'after'),
    approved: async ({ owner, visit }) => ({
      visit: await owner.post(`/visits/${visit.id}/approve`),
    }),
  };

  /** Takes a new request to `stage`, a key of JOB_STEPS. Its quote totals 11500. */
  async function createJob(stage, options = {}) {
    const owner = options.owner ?? (await createOwner());
    const job = {
      owner,
      agent: await signIn('ines'),
      crew: options.crew ?? (await signIn('mateo')),
      property: options.property ?? (await createProperty(owner)),
      description: options.description ?? `The pool pump hums ${randomUUID().slice(0, 4)}`,
    };
    for (const [name, runStep] of Object.entries(JOB_STEPS)) {
      Object.assign(job, await runStep(job));
      if (name === stage) break;
    }
    return job;
  }

  return {
    apiUrl,
    anonymous,
    signIn,
    createOwner,
    createCrew,
    readEmailedCode,
    createProperty,
    createJob,
    advanceClock,
  };
}

module.exports = { createServerClient, PASSWORD, PROPERTY_POSITION };
