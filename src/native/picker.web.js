// The browser's file chooser.
import {checkBytes, checkPixels, MAX_SIDE, notAPicture} from './pictures';
import {scalePicture} from './scalePicture';

const chooseFiles = multiple =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {
      type: 'file',
      accept: 'image/*',
      multiple,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve([...input.files]);
      input.remove();
    };
    // Safari sends no events from an input that is not in the page.
    document.body.append(input);
    input.click();
  });

// Loading reads only the header, so a vast picture is refused before it is decoded.
const sizeOf = file =>
  new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = image.onerror = ({type}) => {
      URL.revokeObjectURL(image.src);
      type === 'load' ? resolve(image) : reject(notAPicture(file.name));
    };
    image.src = URL.createObjectURL(file);
  });

const pictureOf = async (file, maxSide) => {
  checkBytes(file.name, file.size);
  checkPixels(file.name, await sizeOf(file));
  return scalePicture(file, {
    name: file.name,
    // Any other format may be transparent, and only PNG keeps that.
    mimeType: /jpeg|hei[cf]/.test(file.type) ? 'image/jpeg' : 'image/png',
    maxSide,
  }).catch(() => {
    throw notAPicture(file.name);
  });
};

export const pickPictures = async ({limit = 1, maxSide = MAX_SIDE} = {}) => {
  const files = await chooseFiles(limit > 1);
  if (files.length > limit) {
    throw new Error(`Choose up to ${limit} pictures at a time.`);
  }
  const pictures = [];
  // One at a time: a decoded 48-megapixel photo takes 190 MB.
  for (const file of files) {
    pictures.push(await pictureOf(file, maxSide));
  }
  return pictures;
};
