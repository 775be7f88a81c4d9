const LONGEST_WAIT_MS = 30_000;

// Gives inTurn(names, work), which runs `work` once no other work holds any of those names.
// It waits holding none of them, so a slow name delays only those who asked for it.
export function createTurns() {
  const held = new Map();
  return async function inTurn(names, work) {
    const askedAt = performance.now();
    const inTheWay = () => names.map(name => held.get(name)).find(Boolean);
    while (inTheWay()) {
      await inTheWay();
      if (performance.now() - askedAt > LONGEST_WAIT_MS) {
        throw new Error('Waited too long for a lock');
      }
    }
    const result = work().finally(() =>
      names.forEach(name => held.delete(name)),
    );
    const ended = result.catch(() => {});
    names.forEach(name => held.set(name, ended));
    return result;
  };
}
