import {z} from 'zod';
import {
  idField,
  MAX_CHANGES_PER_PUSH,
  readCursor,
  RECORD_TYPES,
} from '../../core/records/index.js';
import {updateDeletedAccountList} from '../accounts/deletedAccountList.js';
import {Refusal} from '../errors.js';
import {picturesOf} from '../photos/pictureFiles.js';
import {markUploaded} from '../photos/upload.js';
import {cursorField} from '../records/cursors.js';
import {writeRecords} from '../records/writer.js';
import {holdOlderAppsOffer, requireSafeFormat} from './olderApps.js';
import {recoverRecords} from './recovery.js';
import {changeResult, recordFields, recordsBodyOptions} from './schemas.js';

const offered = z
  .object({
    type: z.enum(Object.keys(RECORD_TYPES)),
    id: idField,
    fields: recordFields.optional(),
    removed: z.literal(true).optional(),
  })
  .refine(({fields, removed}) => Boolean(fields) !== Boolean(removed), {
    path: ['fields'],
    error: 'Give the fields, or removed: true.',
  });

/** The keys of pictures that these records name, the photo folder lacks, and `role` may upload. */
const missingPictures = async (pictures, writer, records, role) => {
  const missing = new Set();
  for (const {type, id} of records) {
    const {fields = {}, removed} = writer.stored(type, id) ?? {};
    const logoKey = (fields.frozen?.business ?? fields).logoKey;
    if (role === 'owner' && logoKey && !(await pictures.has(logoKey, 'logo'))) {
      missing.add(logoKey);
    }
    if (fields.storageKey && !removed) {
      if (await pictures.has(fields.storageKey, 'photo')) {
        markUploaded(writer, id);
      } else {
        missing.add(fields.storageKey);
      }
    }
  }
  return [...missing];
};

export const recoveryRoutes = async app => {
  app.addHook('onRequest', requireSafeFormat);

  app.post(
    '/sync/recover',
    {
      ...recordsBodyOptions,
      schema: {
        summary:
          'Offer records again after the server was restored from a backup',
        body: z.object({
          cursor: cursorField.min(1),
          records: z.array(offered).max(MAX_CHANGES_PER_PUSH),
        }),
        response: {
          200: z.object({
            results: z.array(changeResult.extend({type: z.string()})),
            missingPictures: z.array(z.string()),
          }),
        },
      },
    },
    async request => {
      const {caller, body} = request;
      const {cursor, records} = body;
      const {businessId, epoch, restoredAt} = caller;
      const since = readCursor(cursor);
      if (!restoredAt || since.epoch === epoch) {
        throw new Refusal(
          409,
          'The server has not been restored since that cursor.',
        );
      }
      const phone = {
        ...caller,
        wholeAt: Math.min(since.wholeAt, restoredAt),
      };
      const pictures = picturesOf(app.settings.dataDir, businessId);
      const {writer, ...reply} = await writeRecords(
        app.db,
        businessId,
        async open => {
          await holdOlderAppsOffer(request, open);
          return {
            writer: open,
            results: await recoverRecords(app, open, records, phone),
            missingPictures: await missingPictures(
              pictures,
              open,
              records,
              caller.role,
            ),
          };
        },
      );
      const staged = writer.staged();
      await pictures.dropRemovedPhotos(staged);
      if (staged.some(({type, removed}) => type === 'member' && removed)) {
        await updateDeletedAccountList(app);
      }
      return reply;
    },
  );
};
