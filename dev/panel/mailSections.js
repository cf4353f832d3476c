export function buildMailSections() {
  return [];
}
