/** Replaces a CSS module in Jest: each class name maps to itself. */
module.exports = new Proxy({}, { get: (_, name) => (name === '__esModule' ? false : name) });
