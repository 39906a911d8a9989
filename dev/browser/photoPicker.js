function chooseImageFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      onchange: () => resolve(input.files[0]),
      oncancel: () => resolve(null),
    });
    input.click();
  });
}

/** Crops the center square, in place of the phone's crop editor. */
export async function pickSquarePhoto() {
  const file = await chooseImageFile();
  if (!file) {
    return { status: 'canceled' };
  }
  const image = await createImageBitmap(file);
  const side = Math.min(image.width, image.height);
  const canvas = new OffscreenCanvas(side, side);
  canvas.getContext('2d').drawImage(image, (side - image.width) / 2, (side - image.height) / 2);
  return { status: 'picked', file: await canvas.convertToBlob({ type: 'image/jpeg' }) };
}
