/** Runs in the page. It takes away what Safari 15.4 lacks, and keeps in `safari` what iOS can do to the sound. */
export function imitateOldSafari() {
  const refusing = (make) => (target, parts) => {
    if (/\(\?<[=!]/.test(parts[0])) throw new SyntaxError('Invalid regular expression: invalid group specifier name');
    return make(target, parts);
  };
  window.RegExp = new Proxy(RegExp, {
    construct: refusing(Reflect.construct),
    apply: (target, _, parts) => refusing(Reflect.construct)(target, parts),
  });
  const lacking = [
    [Navigator.prototype, 'userActivation audioSession wakeLock'],
    [Array.prototype, 'toSorted toReversed toSpliced with'],
    [Object.getPrototypeOf(Object.getPrototypeOf([].keys())), 'map filter find some toArray'],
    [Set.prototype, 'union intersection difference'],
    [AbortSignal, 'timeout any'],
    [Object, 'groupBy'],
    [Promise, 'withResolvers'],
    [URL, 'canParse'],
    [window, 'requestIdleCallback'],
  ];
  for (const [owner, names] of lacking) for (const name of names.split(' ')) delete owner[name];

  const outputs = [];
  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      outputs.push(this);
    }
  };
  const open = () => outputs.filter(({ state }) => state !== 'closed');
  const show = (value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };
  window.safari = {
    pullEarbuds: () => Promise.all(open().map((output) => output.suspend())),
    /** Every output stands still for good, while it says that it is in `state`. */
    async freeze(state) {
      for (const output of open()) {
        Object.defineProperty(output, 'state', { value: state });
        output.resume = () => new Promise((resolve) => state === 'running' && resolve());
        await output.suspend();
      }
    },
    lock: () => show('hidden'),
    unlock: () => show('visible'),
  };
}
