/** Returns the members of filePaths that are under directoryPath, at any depth. */
export function getDescendantPaths(filePaths: string[], directoryPath: string): string[] {
  return filePaths.filter((path) => path.startsWith(`${directoryPath}/`));
}

/** Returns the names of the files and directories directly under directoryPath. */
export function getEntryNames(filePaths: string[], directoryPath: string): string[] {
  const names = getDescendantPaths(filePaths, directoryPath).map(
    (path) => path.slice(directoryPath.length + 1).split('/')[0],
  );
  return [...new Set(names)];
}
