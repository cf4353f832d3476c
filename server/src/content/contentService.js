import { ApiError } from '../apiError.js';
import { prepareBundle } from './bundle.js';

export function createContentService({ repositories }) {
  // Holds a promise, so that concurrent requests for a new version share one load.
  let cache = null;

  async function getLatestVersion() {
    const version = await repositories.contentBundles.findLatestVersion();
    if (version === null) throw new ApiError('content_unavailable');
    return version;
  }

  async function loadBundle(version) {
    if (cache?.version !== version) {
      const bundlePromise = repositories.contentBundles.findByVersion(version).then(prepareBundle);
      cache = { version, bundlePromise };
    }
    try {
      return await cache.bundlePromise;
    } catch (error) {
      cache = null;
      throw error;
    }
  }

  return {
    /** Returns `{ json, gzip }`, or null when `clientVersion` is the latest version. */
    async findBundleBody({ clientVersion, includesPremium }) {
      const version = await getLatestVersion();
      if (version === clientVersion) return null;
      const { premiumBody, freeBody } = await loadBundle(version);
      return includesPremium ? premiumBody : freeBody;
    },

    /** Returns those of the step and article `dedupeKeys` that name no published content. */
    async findUnknownKeys(dedupeKeys) {
      if (dedupeKeys.length === 0) return [];
      const bundle = await loadBundle(await getLatestVersion());
      return dedupeKeys.filter((dedupeKey) => !bundle.dedupeKeys.has(dedupeKey));
    },
  };
}
