import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

globalThis.TextDecoder ??= TextDecoder;
