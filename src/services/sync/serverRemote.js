// The four calls of sync, to the real server. Each gives the server's verdict,
// or throws where there is none, so that the queue is kept and tried again.
const VERDICTS = [400, 403, 404, 409, 413];

// A hotel's sign-in page answers too, but not in our words.
const verdictOf = error => {
  const {status, data} = error.response ?? {};
  if (VERDICTS.includes(status) && typeof data?.message === 'string') {
    return {status, message: data.message};
  }
  throw error;
};

const bodyWith = (field, {data}) => {
  if (data?.[field] === undefined) {
    throw new Error('That reply did not come from the server.');
  }
  return data;
};

export const createServerRemote = api => {
  // A batch that is refused whole is halved, so that one change holds up no other.
  const push = async changes => {
    try {
      return bodyWith('results', await api.post('/sync/push', {changes}));
    } catch (error) {
      if (![400, 413].includes(error.response?.status)) {
        throw error;
      }
      if (changes.length === 1) {
        return {results: [{id: changes[0].id, ...verdictOf(error)}]};
      }
      const half = Math.ceil(changes.length / 2);
      const first = await push(changes.slice(0, half));
      const second = await push(changes.slice(half));
      return {results: [...first.results, ...second.results]};
    }
  };

  const send = path => (recordId, body) =>
    api
      .post(`/${path}/${encodeURIComponent(recordId)}/send`, body)
      .then(reply => ({status: 200, ...bodyWith('number', reply)}), verdictOf);

  return {
    push,
    pull: async since =>
      bodyWith('records', await api.get('/sync/pull', {params: {since}})),
    sendQuote: send('quotes'),
    sendInvoice: send('invoices'),
  };
};
