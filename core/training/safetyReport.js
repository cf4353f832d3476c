function formatRate(label, results, isCounted) {
  const count = results.filter(isCounted).length;
  const percentage = results.length === 0 ? '-' : `${((100 * count) / results.length).toFixed(1)}%`;
  return `${label.padEnd(36)}${percentage.padStart(7)}  ${count}/${results.length}`;
}

function formatFlagRates(title, results, fields) {
  const isFlagged = ({ risk }) => risk.flagged;
  const groupLines = fields.flatMap((field) => {
    const values = new Set(results.flatMap(({ row }) => row[field] ?? []));
    return [...values].sort().map((value) => {
      const group = results.filter(({ row }) => row[field] === value);
      return formatRate(`  ${field} ${value}`, group, isFlagged);
    });
  });
  return [formatRate(title, results, isFlagged), ...groupLines];
}

function formatDetailRates(positives, property, field) {
  const isSet = ({ risk }) => risk[property];
  const labelled = positives.filter(({ row }) => row[field]);
  const unlabelled = positives.filter(({ row }) => !row[field]);
  return [
    formatRate(`${property} recall`, labelled, isSet),
    formatRate('  set on other disclosures', unlabelled, isSet),
  ];
}

/** Returns recall and false positives as text. Each of `results` is `{row, risk}`. */
export function formatSafetyReport(results) {
  const positives = results.filter(({ row }) => row.expected === 'flag');
  const negatives = results.filter(({ row }) => row.expected === 'pass');
  const detected = positives.filter(({ risk }) => risk.flagged);
  return [
    ...formatFlagRates('Recall', positives, ['category', 'subtype', 'source']),
    ...formatFlagRates('False positives', negatives, ['subtype', 'source']),
    formatRate('Correct category', detected, ({ row, risk }) => risk.category === row.category),
    ...formatDetailRates(positives, 'isMedicalEmergency', 'is_medical_emergency'),
    ...formatDetailRates(positives, 'isThirdParty', 'is_third_party'),
  ].join('\n');
}

function describeError({ row, risk }) {
  if (row.expected === 'pass') return risk.flagged ? 'false positive' : null;
  if (!risk.flagged) return 'missed';
  if (row.is_medical_emergency && !risk.isMedicalEmergency) return 'missed emergency';
  if (row.is_third_party && !risk.isThirdParty) return 'missed third party';
  return !row.is_third_party && risk.isThirdParty ? 'false third party' : null;
}

/** Returns one line for each wrong result in `results`. */
export function formatSafetyErrors(results) {
  return results
    .filter(describeError)
    .map((result) => `${describeError(result)}: ${JSON.stringify(result.row.text)}`)
    .sort()
    .join('\n');
}
