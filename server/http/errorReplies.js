// Every failure is JSON with a `message`, and `field` where one input is at fault.
import {Refusal} from '../errors.js';
import {MEGABYTE} from '../limits.js';
import {isDiskFull} from '../storage/files.js';

const invalid = ({validation: [issue], validationContext}) => {
  const field = issue.instancePath.slice(1).replaceAll('/', '.');
  return {
    message: `${field || validationContext}: ${issue.message}`,
    ...(field && {field}),
  };
};

const sizeOf = bytes =>
  bytes < MEGABYTE ? `${bytes / 1024} kB` : `${bytes / MEGABYTE} MB`;

const tooLarge = request => ({
  message: `That is too much to send at once. The limit is ${sizeOf(request.routeOptions.bodyLimit)}, uncompressed.`,
});

export const replyToError = (error, request, reply) => {
  const status = error.statusCode ?? 500;
  reply.code(status).type('application/json');
  if (error instanceof Refusal) {
    return reply.send({message: error.message, ...error.extra});
  }
  if (error.validation) {
    return reply.send(invalid(error));
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return reply.send(tooLarge(request));
  }
  if (status < 500) {
    return reply.send({message: error.message});
  }
  request.log.error({err: error, req: request}, 'A request failed');
  if (isDiskFull(error)) {
    return reply.code(507).send({
      message:
        "The server's disk is full, so it could not save this. Tell whoever runs the server.",
    });
  }
  return reply.send({
    message: 'Something went wrong on the server. Try again.',
  });
};

export const replyNotFound = (request, reply) =>
  reply.code(404).send({message: 'There is nothing at this address.'});
