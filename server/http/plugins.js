// Set-up shared by every route: headers, compression, tokens, rate limits and the API's
// description.
import {constants} from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import swagger from '@fastify/swagger';
import {
  jsonSchemaTransform,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {FORMAT, FORMAT_HEADER} from '../../core/records/index.js';
import {VERSION} from '../version.js';
import {replyNotFound, replyToError} from './errorReplies.js';
import {registerRateLimits} from './rateLimits.js';
import {requireTls} from './requireTls.js';

const OWN_CONTENT = ["'self'", 'data:', 'blob:'];

const headers = {
  contentSecurityPolicy: {
    directives: {
      connectSrc: OWN_CONTENT,
      fontSrc: OWN_CONTENT,
      frameSrc: OWN_CONTENT,
      imgSrc: OWN_CONTENT,
      mediaSrc: OWN_CONTENT,
      styleSrc: ["'self'", "'unsafe-inline'"],
      // It would break a trial over plain HTTP, and nothing is loaded from elsewhere.
      upgradeInsecureRequests: null,
    },
  },
  strictTransportSecurity: {includeSubDomains: false},
};

const description = {
  openapi: {
    openapi: '3.1.0',
    info: {title: 'Tiling business quoting', version: VERSION},
    components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
  },
  transform: input => {
    const {schema, url} = jsonSchemaTransform(input);
    const security = input.route.config?.public ? [] : [{token: []}];
    return {url, schema: {...schema, security}};
  },
};

// Many clients send a JSON content type even with no body.
const allowEmptyJson = app => {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) => (text ? parse(request, text, done) : done(null)),
  );
};

export const registerPlugins = async app => {
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas describe the API, and the tests check replies against them. Checking each live
  // reply would only cost time.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(replyToError);
  app.setNotFoundHandler(replyNotFound);
  allowEmptyJson(app);
  await app.register(helmet, headers);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    requestEncodings: ['gzip', 'identity'],
    globalDecompression: false,
    // On pages of records, higher settings take twice the time and save next to nothing.
    brotliOptions: {params: {[constants.BROTLI_PARAM_QUALITY]: 2}},
    // Each chunk is handed to another thread, so larger chunks unzip a push faster.
    zlibOptions: {level: 4, chunkSize: 128 * 1024},
  });
  await app.register(jwt, {secret: app.signingKey});
  await app.register(swagger, description);
  await registerRateLimits(app);
  if (app.settings.trustProxy && !app.settings.allowPlainHttp) {
    requireTls(app);
  }
  // The app stores what it needs itself, and a shared browser must not cache anyone's records.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    reply.header(FORMAT_HEADER, FORMAT);
  });
};
