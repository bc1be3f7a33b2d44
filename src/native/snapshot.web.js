// A picture of a mounted view, redrawn on a canvas.
import {fileNameOf} from '~core';
import {JPEG_QUALITY} from './pictures';

export const captureView = async (
  {current: view},
  {fileName, width, height},
) => {
  // view-shot's browser side draws with this too, but at the screen's size, and then stretches it.
  const {default: html2canvas} = await import('html2canvas');
  const drawn = await html2canvas(view, {
    scale: width / view.offsetWidth,
    logging: false,
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  canvas.getContext('2d').drawImage(drawn, 0, 0, width, height);
  const type = 'image/jpeg';
  const blob = await new Promise(resolve =>
    canvas.toBlob(resolve, type, JPEG_QUALITY),
  );
  return new File([blob], fileNameOf(fileName, 'jpg'), {type});
};
