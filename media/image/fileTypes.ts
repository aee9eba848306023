const SHORT_EXTENSIONS: Record<string, string | undefined> = {
  JPEG: 'jpg',
  TIFF: 'tif',
};

/** By what a photo really is, whatever its name said. */
export const fileTypeOf = (format: string) => ({
  extension: `.${SHORT_EXTENSIONS[format] ?? format.toLowerCase()}`,
  mimeType: `image/${format.toLowerCase()}`,
});
