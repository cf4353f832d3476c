import { i18n } from './index.js';

/** Returns, for example, "Dusk theme". A kind that this version does not know reads "reward". */
export function formatRewardName({ title, kind }) {
  return i18n.t('progress.rewards.name', { title, context: kind });
}
