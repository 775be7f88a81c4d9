import { beginSession, selectStage, signOut } from '../src/Store/session.js';

function untilStarted(store) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(check);
    function check() {
      if (selectStage(store.getState()) !== 'starting') {
        unsubscribe();
        resolve();
      }
    }
    check();
  });
}

export async function switchSession(store, token) {
  await untilStarted(store);
  if (selectStage(store.getState()) !== 'signedOut') {
    await store.dispatch(signOut());
  }
  await store.dispatch(beginSession(token));
}
