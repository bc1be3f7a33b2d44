// A showcase post: its photos, layout and caption, and handing it to the share sheet.
import {useEffect, useMemo, useRef, useState} from 'react';
import {useFields, useLeaveGuard} from '~components/Common';
import {captionFields} from '~config/photoFields';
import {
  fillShowcase,
  MOST_SHOWCASE_PHOTOS,
  placeInShowcase,
  showcaseCaptionFor,
  suggestedLayoutFor,
  suggestedPhotoIds,
} from '~core/marketing';
import {sitePhotosOf} from '~core/records';
import {useEdits} from '~hooks/records/useEdits';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {share} from '~native/share';
import {captureView} from '~native/snapshot';
import {notify} from '~utils/notify';

// Instagram's full width, in pixels.
const SIDE = 1080;

/** The caption tracks the suggested `draft` until the user edits it. */
const useCaptionForm = draft => {
  const form = useFields(captionFields, {values: {caption: draft}});
  useLeaveGuard(form);
  const followed = useRef(draft);
  useEffect(() => {
    const caption = form.hookForm.getValues('caption');
    if (caption === followed.current && caption !== draft) {
      form.reset({caption: draft});
    }
    followed.current = draft;
  }, [draft, form]);
  return form;
};

export const useShowcase = ({job, photos: stored}) => {
  const photos = useMemo(() => sitePhotosOf({photos: stored}), [stored]);
  const business = useBusiness();
  const {change} = useEdits();
  const picture = useRef(null);
  const [pickedIds, setPickedIds] = useState(() => suggestedPhotoIds(photos));
  const [layout, setLayout] = useState(() => suggestedLayoutFor(photos));
  const [placed, setPlaced] = useState({});
  const [loaded, setLoaded] = useState({});
  const form = useCaptionForm(showcaseCaptionFor(job, business));

  const picked = pickedIds.flatMap(id =>
    photos.filter(photo => photo.id === id),
  );
  const filled = fillShowcase(layout, picked, placed);
  const places = Object.entries(filled);

  const togglePhoto = id => {
    const others = picked.map(photo => photo.id).filter(other => other !== id);
    if (others.length < picked.length) {
      setPickedIds(others);
    } else if (others.length < MOST_SHOWCASE_PHOTOS) {
      setPickedIds([...others, id]);
    } else {
      notify(`Choose up to ${MOST_SHOWCASE_PHOTOS}. Untick one first.`);
    }
  };

  const sharePost = form.submit(async ({caption}) => {
    try {
      const file = await captureView(picture, {
        fileName: `${business.name} post`,
        width: SIDE,
        height: SIDE,
      });
      const {shared, byHand} = await share({file, message: caption});
      if (shared) {
        form.reset({caption});
      }
      if (byHand) {
        notify('The picture is downloaded. Attach it, and paste the caption.', {
          tone: 'success',
        });
      }
    } catch {
      notify('The post could not be shared. Try again.', {tone: 'error'});
    }
  });

  return {
    form,
    picked,
    layout,
    filled,
    missing: places.filter(([, photo]) => !photo).length,
    isDrawn: places.every(
      ([place, photo]) => photo && loaded[place] === photo.id,
    ),
    pictureProps: {
      ref: picture,
      businessName: business.name,
      onLoad: (place, id) => setLoaded(all => ({...all, [place]: id})),
    },
    chooseLayout: next => {
      if (next !== layout) {
        setLayout(next);
        setLoaded({});
      }
    },
    place: (name, id) => setPlaced(placeInShowcase(filled, name, id)),
    describeJob: fields => change('job', job.id, fields),
    togglePhoto,
    sharePost,
  };
};
