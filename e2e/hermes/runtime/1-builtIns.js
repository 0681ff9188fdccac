// The built-ins that the phone's Hermes has and this older VM lacks. Anything else that is missing must fail.

function defineMethod(target, name, value) {
  Object.defineProperty(target, name, { value, writable: true, configurable: true });
}

function getElementAt(index) {
  return this[index < 0 ? this.length + index : index];
}
defineMethod(Array.prototype, 'at', getElementAt);
defineMethod(String.prototype, 'at', getElementAt);

Promise.allSettled = (promises) =>
  Promise.all(
    promises.map((promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  );

globalThis.WeakRef = function (target) {
  this.deref = () => target;
};

globalThis.TextEncoder = function () {
  this.encode = (text) => Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
};

// The phone's Intl calls the platform, and has only these three constructors.
globalThis.Intl = {
  Collator: function () {
    this.compare = (first, second) => first.localeCompare(second);
  },
  DateTimeFormat: function () {
    this.format = (date) => new Date(date).toISOString();
    this.resolvedOptions = () => ({ locale: 'en-GB', timeZone: 'UTC' });
  },
  NumberFormat: function () {
    this.format = String;
    this.resolvedOptions = () => ({ maximumFractionDigits: 2 });
  },
};
