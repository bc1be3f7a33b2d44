// A picture of a mounted view, redrawn on a canvas.
import {fileNameOf} from '~core/documents';
import {JPEG_QUALITY} from './pictures';

// react-native-web draws an Image as a CSS background, which html2canvas captures at screen
// resolution. So replace each one with a full-resolution canvas. This assumes resizeMode "cover".
const sharpen = (view, copy, scale) => {
  const copies = copy.querySelectorAll('img');
  view.querySelectorAll('img').forEach((image, at) => {
    const width = image.offsetWidth * scale;
    const height = image.offsetHeight * scale;
    const zoom = Math.max(
      width / image.naturalWidth,
      height / image.naturalHeight,
    );
    const [across, down] = [
      image.naturalWidth * zoom,
      image.naturalHeight * zoom,
    ];
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    canvas.style.cssText = 'position: absolute; width: 100%; height: 100%';
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(
      image,
      (width - across) / 2,
      (height - down) / 2,
      across,
      down,
    );
    copies[at].parentElement.replaceChildren(canvas);
  });
};

export const captureView = async (
  {current: view},
  {fileName, width, height},
) => {
  // view-shot also uses html2canvas in a browser, but captures at screen size and
  // then enlarges it.
  const {default: html2canvas} = await import('html2canvas');
  const scale = width / view.offsetWidth;
  const drawn = await html2canvas(view, {
    scale,
    onclone: (_, copy) => sharpen(view, copy, scale),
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
