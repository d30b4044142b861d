// Stored paths are relative to the documents directory, which iOS moves when the app updates.

export const resolveDocumentPath = (files, relativePath) =>
  `${files.documentsPath}/${relativePath}`;

/**
 * Deletes each file directly in the relative `directory` whose relative path is not among those that
 * `listReferencedPaths` resolves to. The directory is listed first, so a file that is referenced
 * before it is created is safe from a concurrent call.
 */
export const deleteUnreferencedFiles = async (
  files,
  directory,
  listReferencedPaths,
) => {
  const fileNames = await files.listFileNames(
    resolveDocumentPath(files, directory),
  );
  const referencedPaths = new Set(await listReferencedPaths());
  await Promise.all(
    fileNames
      .map(fileName => `${directory}/${fileName}`)
      .filter(path => !referencedPaths.has(path))
      .map(path => files.deleteFile(resolveDocumentPath(files, path))),
  );
};
