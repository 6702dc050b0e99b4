const IMAGE_SIZE = 224;
const IMAGE_MARGIN = 36;

// The package holds every emoji. These ranges of code points cover the demo's catalog.
const EMOJI_URLS = import.meta.glob<string>(
  ['./1f{34,35,36,37,95,96,9c,9f,ad}?.webp', './{1f4a1,1f4a7,1f50b,1f56f-fe0f,1faa5,2615}.webp'],
  {
    base: '../../../node_modules/@lobehub/fluent-emoji-3d/assets',
    exhaustive: true,
    eager: true,
    import: 'default',
    query: '?no-inline',
  },
);

/** Returns a PNG that stands in for a product photograph. */
export async function drawProductImage(imageName: string): Promise<Uint8Array> {
  const url = EMOJI_URLS[`./${imageName}.webp`];
  if (url === undefined) throw new Error(`EMOJI_URLS does not cover imageName=${imageName}`);
  const emoji = await createImageBitmap(await (await fetch(url)).blob());

  const canvas = new OffscreenCanvas(IMAGE_SIZE, IMAGE_SIZE);
  const emojiSize = IMAGE_SIZE - 2 * IMAGE_MARGIN;
  canvas.getContext('2d')?.drawImage(emoji, IMAGE_MARGIN, IMAGE_MARGIN, emojiSize, emojiSize);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
