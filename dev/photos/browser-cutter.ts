import type { PhotoCutter } from '@/services/photos/photo-cutter';

/**
 * expo-image-manipulator's browser version resamples in a JavaScript loop, which freezes the page
 * for seconds on a large photo. The browser's own decoder is nearer to what a device does.
 */
export const browserCutter: PhotoCutter = {
  async cut(uri, { opaque }, { region, resizes }) {
    const photo = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = resizes.at(-1) ?? region;
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { alpha: !opaque, willReadFrequently: true });
    if (!context) throw new Error('The browser gave no canvas');
    context.imageSmoothingQuality = 'medium';
    context.drawImage(photo, region.x, region.y, region.width, region.height, 0, 0, width, height);
    photo.close();

    const type = opaque ? 'image/jpeg' : 'image/png';
    const cut = await canvas.convertToBlob({ type, quality: 0.95 });
    return new Uint8Array(await cut.arrayBuffer());
  },
};
