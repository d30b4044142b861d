const MAX_IMPORT_BYTES = 2e9;

/** Returns the error code for a file or library song that is refused unread, or null. */
export const findImportRefusal = ({sizeBytes, isProtected, isCloudOnly}) => {
  if (isProtected) {
    return 'fileProtected';
  }
  if (isCloudOnly) {
    return 'cloudOnly';
  }
  return sizeBytes > MAX_IMPORT_BYTES ? 'tooLarge' : null;
};

export const removeFileExtension = fileName =>
  fileName.replace(/(.)\.[a-z\d]{2,4}$/i, '$1');
