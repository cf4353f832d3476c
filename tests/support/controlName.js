/** Returns a pattern for an accessibility label that is `name`, or lists `name` among its texts. */
export function matchControlName(name) {
  if (typeof name !== 'string') return name;
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`(^|, )${escapedName}(, |$)`);
}
