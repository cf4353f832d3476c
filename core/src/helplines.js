export const ALWAYS_OPEN_HOURS = '24/7';

/**
 * Returns every helpline, the most useful for `topic` ('crisis', 'abuse' or 'general') first.
 * A broad line precedes a youth line, which may serve only one group or problem.
 */
export function sortHelplines(helplines, topic) {
  const criteria = [
    (helpline) => helpline.topics.includes(topic),
    (helpline) => helpline.openingHours === ALWAYS_OPEN_HOURS,
    (helpline) => helpline.topics.length,
    (helpline) => helpline.audience === 'youth',
  ];
  return [...helplines].sort(
    (first, second) =>
      criteria.map((getScore) => getScore(second) - getScore(first)).find(Boolean) ?? 0,
  );
}

const stripSeparators = (phoneNumber) => phoneNumber.replace(/[ -]/g, '');

export function buildCallUrl(phoneNumber) {
  return `tel:${stripSeparators(phoneNumber)}`;
}

/** Android follows RFC 5724 (`?body=`), while Messages on iOS reads `&body=`. */
export function buildSmsUrl({ smsNumber, smsKeyword }, platformName) {
  const url = `sms:${stripSeparators(smsNumber)}`;
  if (!smsKeyword) return url;
  return `${url}${platformName === 'ios' ? '&' : '?'}body=${encodeURIComponent(smsKeyword)}`;
}
