import { assignCourseVersions, findBreakingChanges, loadLibrary } from '@stillspark/content';

/**
 * Checks the library in `contentDirectory` (default: content/) and stores it as the next version.
 * Returns `{ status: 'refused', problems }`, or `{ status, version, library }` with the status
 * 'published' or 'unchanged'.
 */
export async function publishContent(repositories, contentDirectory) {
  const { library: sourceLibrary, problems } = await loadLibrary(contentDirectory);
  if (problems.length > 0) return { status: 'refused', problems };

  return repositories.runInTransaction(async ({ contentBundles }) => {
    await contentBundles.lockForPublishing();
    const latestVersion = await contentBundles.findLatestVersion();
    const publishedLibrary = (await contentBundles.findByVersion(latestVersion))?.library ?? null;

    const conflicts = publishedLibrary ? findBreakingChanges(publishedLibrary, sourceLibrary) : [];
    if (conflicts.length > 0) return { status: 'refused', problems: conflicts };

    const library = assignCourseVersions(publishedLibrary, sourceLibrary);
    if (JSON.stringify(library) === JSON.stringify(publishedLibrary)) {
      return { status: 'unchanged', version: latestVersion, library };
    }

    const version = (latestVersion ?? 0) + 1;
    await contentBundles.insert({ version, library });
    return { status: 'published', version, library };
  });
}
