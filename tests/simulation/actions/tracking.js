/** Tracks a save that earns `dedupeKey`. Once its record is stored, the award must follow. */
export async function trackAwardedWrite(context, { change, dedupeKey }, pendingOutcome) {
  const { status, value, isApplied } = await context.recordModel.trackWrite(change, pendingOutcome);
  // A record that was already there, for example from a restore, may also earn the award.
  if (status === 'failed' && (await context.reader.findRecord(change.key)) === null) return;
  context.awardModel.trackAward({
    dedupeKey,
    recordId: change.key.id,
    isRequired: isApplied,
    isAnnounced: (value?.awardedSparks ?? value) > 0,
  });
}

export async function trackDeletion({ recordModel, awardModel }, key, pendingOutcome) {
  const { isApplied } = await recordModel.trackWrite({ key, fields: null }, pendingOutcome);
  if (isApplied) awardModel.trackDeletion(key.id);
}
