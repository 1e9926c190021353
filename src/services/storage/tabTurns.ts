import type { SaverOptions } from './Saver';

// A tab sees another's localStorage writes in order, but late, even under a Web Lock; and plain HTTP has no Web Locks.
// So IndexedDB, whose transactions exclude each other, numbers the turns. A tab ends its turn by writing that number to
// localStorage, and the next one starts once it can see it.

const NAME = 'saveTurn';
const POLL_MS = 10;
/** After this, the tab that has the turn is taken to have died. */
const TURN_LIMIT_MS = 2000;
/** Saving out of turn is better than not saving. */
const WAIT_LIMIT_MS = 5000;

function resultOf<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open(NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(NAME);
  return resultOf(request);
}

async function claimTurn(database: IDBDatabase, ownLastTurn: number): Promise<number> {
  let awaited = { turn: 0, since: 0 };
  for (;;) {
    const turns = database.transaction(NAME, 'readwrite', { durability: 'relaxed' }).objectStore(NAME);
    const begun = (await resultOf<number | undefined>(turns.get(NAME))) ?? 0;
    const ended = Math.max(ownLastTurn, Number(localStorage.getItem(NAME)) || 0);
    if (begun !== awaited.turn) awaited = { turn: begun, since: performance.now() };
    if (ended >= begun || performance.now() - awaited.since > TURN_LIMIT_MS) {
      const turn = Math.max(begun, ended) + 1;
      turns.put(turn, NAME);
      return turn;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}

/** Lets browser tabs write one at a time. A tab that is closing can't wait, and writes at once. */
export function tabTurns(): SaverOptions['takeTurn'] {
  let database: Promise<IDBDatabase> | undefined;
  let ownLastTurn = 0;
  let isClosing = false;
  let stopWaiting: (() => void) | undefined;
  window.addEventListener('pageshow', () => (isClosing = false));
  window.addEventListener('pagehide', () => {
    isClosing = true;
    stopWaiting?.();
  });

  const waitForTurn = (): Promise<number | void> =>
    new Promise((resolve) => {
      stopWaiting = resolve;
      setTimeout(resolve, WAIT_LIMIT_MS);
      database ??= openDatabase();
      database.then((opened) => claimTurn(opened, ownLastTurn)).then(resolve, () => resolve());
    });

  return async (work) => {
    const turn = isClosing ? undefined : await waitForTurn();
    if (!turn) return work();
    ownLastTurn = turn;
    await work().finally(() => localStorage.setItem(NAME, String(turn)));
  };
}
