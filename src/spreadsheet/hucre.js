// Import hucre from here: it needs a TextDecoder as it loads, and Hermes has none.
import './textDecoder.js';

export { colToLetter, readXlsx } from 'hucre/xlsx';
