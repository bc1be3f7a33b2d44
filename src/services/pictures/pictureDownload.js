// Downloads pictures. Only a few thumbnails download at once, because a whole screenful
// would slow a weak connection until every request, and sync, timed out.
import {requireOurs} from '../sync/apiClient';
import {createPace} from '../sync/pace';
import {isTimeOut} from '../sync/silence';

const THUMBNAIL_BYTES = 30000;
// Android makes at most five requests to a host at once, and sync needs one.
const MOST_AT_ONCE = 4;
const TRIES = 3;

/** Gives `download(key, size)`, which gives the picture's bytes. */
export const createPictureDownload = ({api, signal}) => {
  const pace = createPace({
    least: THUMBNAIL_BYTES,
    first: THUMBNAIL_BYTES,
    most: THUMBNAIL_BYTES * MOST_AT_ONCE,
  });
  const waiting = [];
  let underWay = 0;

  const startWhatFits = () => {
    while (
      waiting.length > 0 &&
      (underWay + 1) * THUMBNAIL_BYTES <= pace.size()
    ) {
      underWay++;
      waiting.shift()();
    }
  };

  const inItsTurn = async request => {
    await new Promise(start => {
      waiting.push(start);
      startWhatFits();
    });
    return pace
      .timed(request, ({data}) => data.byteLength)
      .finally(() => {
        underWay--;
        startWhatFits();
      });
  };

  const download = async (key, size, triesLeft = TRIES) => {
    const request = () =>
      api.get(`/photos/${key}`, {
        signal,
        params: {size},
        responseType: 'arraybuffer',
      });
    try {
      const {data, headers} = await (size === 'thumbnail'
        ? inItsTurn(request)
        : request());
      requireOurs(headers['content-type']?.startsWith('image/'));
      return data;
    } catch (error) {
      if (isTimeOut(error) && triesLeft > 1) {
        return download(key, size, triesLeft - 1);
      }
      throw error;
    }
  };
  return download;
};
