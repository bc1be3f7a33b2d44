import multipart from '@fastify/multipart';
import {z} from 'zod';
import {idField} from '../../core/records/index.js';
import {Refusal} from '../errors.js';
import {LIMITS} from '../limits.js';
import {requireSameEpoch, sinceQuery} from '../records/cursors.js';
import {picturesOf} from './pictureFiles.js';
import {receivePiece, receiveUpload, sizeField} from './upload.js';

export const photoRoutes = async app => {
  await app.register(multipart, {
    limits: {
      fileSize: LIMITS.pictureBytes,
      files: 1,
      fields: 10,
      fieldSize: 1024,
    },
  });

  app.post(
    '/photos',
    {
      preHandler: requireSameEpoch,
      schema: {
        summary: 'Upload a job photo or, with no jobId, a logo',
        description:
          'A multipart form: id?, jobId?, kind?, takenAt?, and file or the size of what was sent in pieces.',
        querystring: sinceQuery,
        response: {200: z.object({id: z.string(), storageKey: z.string()})},
      },
    },
    request => receiveUpload(app, request),
  );

  app.addContentTypeParser(
    'application/octet-stream',
    {parseAs: 'buffer'},
    async (request, bytes) => bytes,
  );

  app.patch(
    '/photos/:id',
    {
      bodyLimit: LIMITS.pictureBytes,
      schema: {
        summary: 'Upload a piece of a picture',
        description:
          'The body is the bytes from offset on, as application/octet-stream.',
        params: z.object({id: idField}),
        querystring: z.object({
          offset: z.coerce.number().int().nonnegative(),
          size: sizeField,
        }),
        response: {200: z.object({received: z.number()})},
      },
    },
    request => receivePiece(app, request),
  );

  app.get(
    '/photos/:id',
    {
      schema: {
        summary: "One of the business's pictures",
        params: z.object({id: idField}),
        querystring: z.object({
          size: z.enum(['full', 'thumbnail']).default('full'),
        }),
      },
    },
    async ({caller, params: {id}, query}, reply) => {
      const pictures = picturesOf(app.settings.dataDir, caller.businessId);
      const picture =
        (await pictures.read(id, 'logo')) ??
        (await pictures.read(
          id,
          query.size === 'full' ? 'photo' : 'thumbnail',
        ));
      if (!picture) {
        throw new Refusal(404, 'That picture is not on the server.');
      }
      return reply.type(picture.mimeType).send(picture.bytes);
    },
  );
};
