import { runInContext } from 'node:vm';
import { TestEnvironment } from 'jest-environment-node';

const BUILT_INS = `Array, ArrayBuffer, Boolean, Date, Float32Array, JSON, Map, Math, Number, Object,
  Promise, Reflect, RegExp, Set, String, Symbol, Uint8Array, WeakMap, parseFloat, parseInt`;

export default class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    // In Jest's sandbox a global is slow to look up, and a constant of the same name is not.
    runInContext(`const {${BUILT_INS}} = globalThis;`, this.getVmContext());
    // A module imported this way loads once for each worker, not once for each test file.
    this.global.importOnce = url => import(url);
  }
}
