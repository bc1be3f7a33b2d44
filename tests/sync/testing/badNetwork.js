// An axios adapter to the real server that drops, repeats and delays requests,
// and loses replies. It hands requests straight to Fastify, so a seed always
// gives the same run.
import axios, {AxiosError} from 'axios';

const FAULTS = ['drop', 'loseReply', 'repeat', 'delay', 'serverError'];

export const createBadNetwork = (server, random) => {
  const delayed = [];
  const network = {faultRate: 0.25};

  const deliver = async config => {
    const {data, headers, method} = config;
    const reply = await server.app.inject({
      method,
      url: axios.getUri({...config, baseURL: ''}),
      headers: headers.toJSON(),
      payload: data instanceof ArrayBuffer ? Buffer.from(data) : data,
    });
    return {status: reply.statusCode, data: reply.body, headers: reply.headers};
  };

  network.adapter = async config => {
    const fault = random.chance(network.faultRate) ? random.pick(FAULTS) : null;
    const silence = new AxiosError('No reply', 'ERR_NETWORK', config);
    if (fault === 'delay') {
      delayed.push(config);
    }
    if (fault === 'loseReply' || fault === 'repeat') {
      await deliver(config);
    }
    if (['drop', 'delay', 'loseReply'].includes(fault)) {
      throw silence;
    }
    const response =
      fault === 'serverError'
        ? {status: 502, data: 'Bad gateway', headers: {}}
        : await deliver(config);
    if (response.status !== 200) {
      throw new AxiosError(
        'Refused',
        'ERR_BAD_RESPONSE',
        config,
        null,
        response,
      );
    }
    return {...response, config};
  };

  /** A request that its phone gave up on long ago arrives after all. */
  network.deliverDelayed = async () => {
    if (delayed.length > 0) {
      await deliver(delayed.splice(random.below(delayed.length), 1)[0]);
    }
  };

  return network;
};
