import RNPrint from 'react-native-print';
import { failAs } from './failAs.js';

export const printer = {
  print: ({ name, path }) =>
    failAs('print_failed', async () => {
      // A bare path: given a file URL, Android tries to download it and stalls.
      await RNPrint.print({ filePath: path, jobName: name });
    }),
};
