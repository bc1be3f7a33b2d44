// A business with one of everything, and a well-formed request to each route about it. The route
// walk and the fuzzer both start here, and the walk fails on a route that is not listed.
import {
  blankFace,
  blankSketch,
  cornersFrom,
} from '../../core/geometry/sketch/blank.js';
import {newFeature} from '../../core/geometry/sketch/featureKinds.js';
import {sentDocumentOf} from '../../core/records/index.js';
import {tokenIn} from '../records/links.js';
import {bodyOf, newEmail, PASSWORD} from './client.js';
import {
  addDraft,
  addJob,
  addMember,
  plainPicture,
  recordOf,
} from './fixtures.js';

export const PRIVATE_WORD = 'Quillfeather';

const corners = cornersFrom([
  {x: 0, y: 0},
  {x: 4, y: 0},
  {x: 4, y: 3},
  {x: 0, y: 3},
]);

const sketch = {
  ...blankSketch(),
  faces: [
    {
      ...blankFace('main'),
      corners,
      features: [newFeature('bath', 5, {x: 2, y: 1})],
    },
  ],
  walls: [{edgeId: corners[0].id, heightM: 2, features: []}],
  nextId: 6,
};

const addSent = async (owner, type, jobId) => {
  const id = await addDraft(owner, type, jobId);
  await owner.send(type, id);
  return recordOf(owner, type, id);
};

export const seedBusiness = async server => {
  const owner = await server.signUp();
  const member = await addMember(server, owner);
  const jobId = await addJob(
    owner,
    {siteAddress: `${PRIVATE_WORD} Lane`, siteLat: 51, siteLng: -2},
    {name: PRIVATE_WORD},
  );
  await owner.add('area', {jobId, sketch});
  await owner.add('material', {name: 'Grout'});
  await owner.add('labourRate', {name: 'Floors'});
  const [quote, invoice] = [
    await addSent(owner, 'quote', jobId),
    await addSent(owner, 'invoice', jobId),
  ];
  const paymentId = await owner.add('payment', {
    jobId,
    invoiceId: invoice.id,
    amount: 100,
    paidOn: '2026-10-02',
  });
  await owner.add('decision', {jobId, quoteId: quote.id, outcome: 'accepted'});
  const variationId = await owner.add('variation', {
    jobId,
    description: 'Niche',
    price: 80,
    agreedOn: '2026-10-02',
    agreedBy: 'Ann',
  });
  const picture = await plainPicture().jpeg().toBuffer();
  const photo = await bodyOf(owner.upload(picture, {jobId}));
  const invited = await bodyOf(
    owner.post('/members/invite', {email: newEmail()}),
  );
  return {
    owner,
    member,
    jobId,
    quote,
    invoice,
    paymentId,
    variationId,
    picture,
    photo,
    invited,
    ...(await owner.pull()),
  };
};

/**
 * By route: its `params`, `query`, and `body` or `form`. `gets` is `'public'`, or the
 * statuses for another business's owner, a member and the owner.
 */
export const requestsAbout = ({
  member,
  owner,
  jobId,
  quote,
  invoice,
  paymentId,
  variationId,
  picture,
  photo,
  invited,
  records,
  cursor,
}) => {
  const open = request => ({gets: 'public', ...request});
  const link = {token: tokenIn(quote.link)};
  const send = sent => ({
    gets: [404, 200, 200],
    params: {id: sent.id},
    body: {
      id: 'again',
      number: sent.number,
      document: sentDocumentOf(sent),
      draft: sent,
    },
  });
  // These tests have no Chromium, so a document that was found gets 503.
  const pdf = ({id}) => ({gets: [404, 503, 503], params: {id}});
  return {
    'GET /*': open({params: {'*': 'index.html'}}),
    'GET /health': open(),
    'GET /openapi.json': open(),
    'POST /auth/signup': open({body: {email: newEmail(), password: PASSWORD}}),
    'POST /auth/login': open({body: {email: owner.email, password: PASSWORD}}),
    'POST /auth/refresh': open({body: {refreshToken: owner.refreshToken}}),
    'POST /auth/logout': open({body: {refreshToken: 'signed.out'}}),
    'POST /auth/membership': open({
      body: {
        memberId: member.memberId,
        userId: member.userId,
        businessId: member.businessId,
      },
    }),
    'POST /auth/magic-link': open({body: {email: newEmail()}}),
    'GET /auth/open/:token': open({params: {token: 'spent'}}),
    'POST /auth/magic-link/verify': open({body: {token: 'spent'}}),
    'GET /d/:token': open({params: link}),
    'GET /d/*': open({params: {'*': 'spent/'}}),
    'GET /d/:token/pdf': open({params: link}),
    'POST /d/:token': open({
      params: link,
      body: {choice: 'total', name: 'Ann', reason: '', extra: ['tiles']},
    }),
    'POST /auth/password': {
      gets: [200, 200, 200],
      body: {password: PASSWORD, currentPassword: PASSWORD},
    },
    'GET /sync/pull': {gets: [200, 200, 200], query: {since: ''}},
    'POST /sync/push': {
      gets: [200, 200, 200],
      body: {
        changes: [
          {
            id: 'retitle',
            type: 'job',
            recordId: jobId,
            fields: {title: 'Hall'},
            base: null,
          },
        ],
      },
    },
    'POST /sync/recover': {gets: [409, 409, 409], body: {cursor, records}},
    'POST /quotes/:id/send': send(quote),
    'POST /invoices/:id/send': send(invoice),
    'GET /quotes/:id/pdf': pdf(quote),
    'GET /invoices/:id/pdf': pdf(invoice),
    'GET /payments/:id/pdf': pdf({id: paymentId}),
    'GET /variations/:id/pdf': pdf({id: variationId}),
    'POST /photos': {
      gets: [400, 200, 200],
      form: {id: 'more', jobId, kind: 'after', takenAt: '2026-10-01T09:00:00Z'},
      file: picture,
    },
    'PATCH /photos/:id': {
      gets: [200, 200, 200],
      params: {id: 'pieces'},
      query: {offset: 0, size: picture.length},
      file: picture,
    },
    'GET /photos/:id': {
      gets: [404, 200, 200],
      params: {id: photo.id},
      query: {size: 'full'},
    },
    'GET /geo/reverse': {gets: [200, 200, 200], query: {lat: 51, lng: -2}},
    'POST /members/invite': {gets: [200, 403, 200], body: {email: newEmail()}},
    'POST /members/accept': {gets: [400, 400, 400], body: {code: invited.code}},
    'DELETE /members/:id': {
      gets: [404, 403, 200],
      params: {id: invited.memberId},
    },
    'GET /account/export': {gets: [200, 403, 200]},
    'DELETE /account': {gets: [200, 200, 200]},
  };
};

const asText = value =>
  Buffer.from(
    typeof value === 'string' ? value : (JSON.stringify(value) ?? ''),
  ).toString();

const textsOf = (values = {}) =>
  Object.entries(values).map(([name, value]) => [name, asText(value)]);

/** Makes one of those requests as `client`. */
export const perform = (client, route, {params, query, body, form, file}) => {
  if (form) {
    return client.upload(file, Object.fromEntries(textsOf(form)));
  }
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)|\*/g, (star, name) =>
    encodeURIComponent(asText(params[name ?? star])),
  );
  return client.request(
    method,
    `${path}?${new URLSearchParams(textsOf(query))}`,
    file ?? body,
    file && {'content-type': 'application/octet-stream'},
  );
};

export const NO_CHROMIUM = {CHROMIUM_PATH: '/no/chromium/here'};
