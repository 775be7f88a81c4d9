import { byKind } from '../../rules/records/kinds.js';
import {
  recordsInScope,
  SHARED_KINDS,
  windowsOn,
} from '../../rules/sync/sharing.js';

// One side's entries, by place.
export const ledgerOf = (data, { connectionId, orgId }) =>
  data.ledgers[`${connectionId} ${orgId}`] ?? [];

function withDifferences(ledger, kind, inScope, now) {
  const held = new Map(
    ledger
      .filter(entry => entry.of === kind && !entry.withdrawnAt)
      .sort((first, second) => first.version - second.version)
      .map(entry => [entry.id, entry]),
  );
  const changes = [];
  for (const { id, version, assetId } of inScope) {
    const entry = held.get(id);
    if (entry?.version !== version || entry.assetId !== assetId) {
      changes.push({ id, version, assetId });
    }
    held.delete(id);
  }
  changes.sort((first, second) => first.version - second.version);
  held.forEach(({ id }) => changes.push({ id, withdrawnAt: now.toJSON() }));

  const changedIds = new Set(changes.map(({ id }) => id));
  const first = (ledger.at(-1)?.place ?? 0) + 1;
  return [
    ...ledger.filter(entry => entry.of !== kind || !changedIds.has(entry.id)),
    ...changes.map((each, at) => ({ ...each, of: kind, place: first + at })),
  ];
}

// Works each of the organization's scopes out afresh, where the real server looks only at what changed.
export function updateLedgers({ data, now }, orgId) {
  for (const window of windowsOn(orgId, data.connections)) {
    const inScope = recordsInScope(
      byKind(kind =>
        Object.values(data[kind]).filter(record => record.orgId === orgId),
      ),
      window,
    );
    data.ledgers[`${window.connectionId} ${orgId}`] = SHARED_KINDS.reduce(
      (ledger, kind) => withDifferences(ledger, kind, inScope[kind], now),
      ledgerOf(data, { ...window, orgId }),
    );
  }
}
