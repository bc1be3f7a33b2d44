// A URL can hold a token and an error's message can quote a record, so neither is
// logged: only the route's pattern, and an error's kind and stack frames.
export const loggerFor = (level, stream) => ({
  level,
  stream,
  serializers: {
    req: request => ({
      method: request.method,
      route: request.routeOptions?.url,
    }),
    res: reply => ({statusCode: reply.statusCode}),
    err: error => ({
      type: error.name,
      code: error.code,
      stack: error.stack
        ?.split('\n')
        .filter(line => line.startsWith('    at ')),
    }),
  },
});
